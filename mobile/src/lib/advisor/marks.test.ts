import assert from "node:assert/strict";
import { test } from "node:test";
import { analyse, DEFAULT_OPTIONS, generateLayout, seededRandom } from "@island/shared";
import { sceneOf, STAR } from "./marks";
import { FIRST_SEATING } from "./seats";
import { currentTurn, placeRoad, placeSettlement } from "./setup";
import { tabForCorner } from "./situation";

/** Seat 3's view of each step of a setup in which every seat follows its plan. */
function* followed(seed: number) {
  const board = generateLayout(DEFAULT_OPTIONS, seededRandom(seed));
  for (let setup = { placements: [], players: seed % 2 ? 3 : 4 }; ;) {
    const turn = currentTurn(setup.placements, setup.players);
    if (turn.step === "complete") return;
    const advice = analyse({ board, ...setup });
    yield { ...setup, turn, advice, seating: { ...FIRST_SEATING, seat: 3 } };
    const { picks, roads } = advice.seatPlans[turn.seat];
    const outcome =
      turn.step === "road" ? placeRoad(setup, roads[0].edgeId) : placeSettlement(setup, picks[0].vertexId);
    setup = { ...setup, ...outcome };
  }
}

const marked = ({ marks }, wanted) => marks.filter(wanted).map(({ vertexId }) => vertexId);
const starred = (scene) => marked(scene, ({ label }) => label === STAR);

test("Spots opens with the ten ranks and the recommended pair", () => {
  const [start] = followed(2);
  const { spots, recommended } = start.advice;
  const scene = sceneOf("spots", start, {});
  for (const [place, { vertexId }] of spots.entries()) {
    assert.deepEqual(
      marked(scene, ({ label }) => label === `${place + 1}`),
      [vertexId],
    );
  }
  assert.deepEqual(
    marked(scene, ({ look }) => look === "lead"),
    [recommended.a, recommended.b],
  );
  assert.deepEqual(scene.marks[0], { kind: "link", a: recommended.a, b: recommended.b });
});

test("a corner outside the ten is pinned with its own rank, and brought into view", () => {
  const [start] = followed(2);
  const spot = start.advice.ranking[29];
  const { marks, reveal } = sceneOf("spots", start, { spot });
  assert.deepEqual(
    [marks.at(-1), reveal],
    [{ kind: "pin", vertexId: spot, label: "30", look: "lead" }, [spot]],
  );
});

test("the only star, on any tab, is the player's next pick", () => {
  for (let seed = 0; seed < 10; seed++) {
    for (const situation of followed(seed)) {
      const { turn, advice } = situation;
      const next = advice.seatPlans[3].picks.slice(0, 1).map(({ vertexId }) => vertexId);
      const holdsOne = advice.seatPlans[3].picks.length === 1;
      assert.deepEqual(starred(sceneOf("seat", situation, {})), next);
      assert.deepEqual(starred(sceneOf("setup", situation, {})), turn.step === "settlement" ? next : []);
      assert.deepEqual(starred(sceneOf("pairs", situation, {})), holdsOne ? next : []);
    }
  }
});

test("the spots expected to go bear the seats that then take them", () => {
  const steps = [...followed(4)];
  const { placements } = steps.at(-1);
  for (const situation of steps) {
    const expected = sceneOf("seat", situation, {}).marks.filter(({ kind }) => kind === "expected");
    assert.equal(expected.length, situation.advice.seatPlans[3].takenBefore.length);
    for (const { vertexId, seat } of expected) {
      assert.equal(placements.find((placed) => placed.vertexId === vertexId).seat, seat);
    }
  }
});

test("while a road is owed, the board marks where each one leads", () => {
  const [, owing] = followed(2);
  const targets = sceneOf("setup", owing, {}).marks.filter(({ kind }) => kind === "target");
  const roads = owing.advice.seatPlans[1].roads.filter(({ target }) => target !== null);
  const ways = (list) => new Set(list.map(({ edgeId, target }) => `${edgeId} to ${target}`));
  assert.ok(roads.length > 0);
  assert.deepEqual(ways(targets), ways(roads));
});

test("a tapped choice opens on Your seat, and any other corner among the spots", () => {
  const [start] = followed(2);
  const spot = start.advice.seatPlans[3].choices[1].vertexId;
  assert.equal(tabForCorner("seat", start, spot), "seat");
  assert.deepEqual(
    marked(sceneOf("seat", start, { spot }), ({ look }) => look === "lead"),
    [spot],
  );
  assert.equal(tabForCorner("seat", start, start.advice.ranking.at(-1)), "spots");
  assert.equal(tabForCorner("pairs", start, spot), "spots");
});
