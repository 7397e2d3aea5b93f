// Rebuilds the advisor's weights from the recorded games. Run with `yarn workspace @island/backend openings:fit`.
import { writeFileSync } from "node:fs";
import { RESOURCES, termsFrom } from "@island/shared";
import { mean } from "../../src/recognition/statistics";
import { fitOpeningWeights, openingTerms } from "./model";
import { recordedGames } from "./records";

const OUTPUT = new URL("../../../shared/src/advisor/weights.json", import.meta.url);

const games = recordedGames();
const fitted = fitOpeningWeights(games);
const openings = openingTerms(games, fitted).flat();
const weights = termsFrom((term) => Number(fitted[term].toFixed(4)));
const typical = termsFrom((_, index) => Number(mean(openings.map((terms) => terms[index])).toFixed(2)));
writeFileSync(OUTPUT, `${JSON.stringify({ weights, typical }, null, 2)}\n`);

const pip = mean(RESOURCES.map((resource) => weights[resource]));
console.log(`Weights from ${games.length} games, in average pips:`);
console.table(termsFrom((term) => Number((weights[term] / pip).toFixed(1))));
