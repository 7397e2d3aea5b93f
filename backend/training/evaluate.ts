// Scores the recogniser on real photos, judging each source by nets that never saw it: nets:evaluate [CONDITION...]
import { CONDITIONS } from "./conditions";
import { loadNetsWithout } from "./leaveOut";
import { scoreTrials, type Figure } from "./score";
import { realSpecimens } from "./specimens";
import { runTrials, type Trial } from "./trials";

const [netsFor, specimens] = [await loadNetsWithout(), realSpecimens()];
const wanted = process.argv.slice(2);

for (const [name, condition] of Object.entries(CONDITIONS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const trials: Trial[] = [];
  for (let seed = 1; seed <= condition.draws; seed++)
    trials.push(...(await runTrials(netsFor, specimens, condition, seed)));

  console.log(`\n${name}`);
  const table: Partial<Record<Figure, Record<string, string>>> = {};
  for (const folder of new Set(trials.map((trial) => trial.folder))) {
    const { figures, misses } = scoreTrials(trials.filter((trial) => trial.folder === folder));
    for (const miss of misses) console.log(`  ${miss}`);
    for (const [figure, { count, of }] of Object.entries(figures))
      (table[figure as Figure] ??= {})[folder] = `${count} of ${of}`;
  }
  console.table(table);
}
