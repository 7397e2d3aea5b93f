import assert from "node:assert/strict";
import { test } from "node:test";
import {
  generateLayout,
  seededRandom,
  SURE_CONFIDENCE,
  TERRAINS,
  TOKEN_NUMBERS,
  type Terrain,
} from "@island/shared";
import { settleTiles } from "./settleTiles";

type Face = { terrain: Terrain; number: number | null };

const { tiles } = generateLayout(
  { desert: "center", shuffleHarbors: false, allowAdjacent68: false },
  seededRandom(1),
);
const facesOf = (list: readonly Face[]) => list.map(({ terrain, number }) => ({ terrain, number }));
const tileWith = (number: number) => tiles.findIndex((tile) => tile.number === number);

function clearly({ terrain, number }: Face) {
  const only = (options: readonly unknown[], seen: unknown) =>
    options.map((option) => (option === seen ? 0.999 : 1e-4));
  return { terrain: only(TERRAINS, terrain), token: only([...TOKEN_NUMBERS, null], number) };
}

function settleWith(index: number, change: Partial<Face>) {
  return settleTiles(tiles.map((tile) => clearly(tile.index === index ? { ...tile, ...change } : tile)));
}

const outlined = (board: ReturnType<typeof settleTiles>) =>
  board.filter(({ confidence }) => confidence < SURE_CONFIDENCE).map(({ index }) => index);

test("a clear board is sure throughout", () => {
  const board = settleTiles(tiles.map(clearly));
  assert.deepEqual([facesOf(board), outlined(board)], [facesOf(tiles), []]);
});

test("a token under the robber is filled in and outlined, and its tile is not the desert", () => {
  const board = settleWith(4, { number: null });
  assert.deepEqual([facesOf(board), outlined(board)], [facesOf(tiles), [4]]);
});

test("a tile that is hidden along with its token is filled in, and asked about with those that it looks like", () => {
  const disguise = tiles[4].terrain === "hill" ? "field" : "hill";
  const board = settleWith(4, { terrain: disguise, number: null });
  const alike = tiles.filter(({ index, terrain }) => index === 4 || terrain === disguise);
  assert.deepEqual([facesOf(board), outlined(board)], [facesOf(tiles), alike.map(({ index }) => index)]);
});

test("the set settles a doubt between two numbers", () => {
  const chances = tiles.map(clearly);
  chances[tileWith(3)].token = [0, 0.45, 0, 0.55, 0, 0, 0, 0, 0, 0, 0];
  assert.deepEqual(facesOf(settleTiles(chances)), facesOf(tiles));
});

test("a piece from another box is shown as it lies, and one surplus token or every such tile is asked about", () => {
  const stranger = tiles[tileWith(2)].terrain === "hill" ? "mountain" : "hill";
  for (const [change, questions] of [
    [{ number: 10 }, 1],
    [{ terrain: stranger }, 4],
    [{ terrain: "desert", number: null }, 2],
  ] as const) {
    const board = settleWith(tileWith(2), change);
    const faces = facesOf(tiles);
    assert.deepEqual(facesOf(board), faces.with(tileWith(2), { ...faces[tileWith(2)], ...change }));
    assert.equal(outlined(board).length, questions);
    for (const index of outlined(board)) assert.deepEqual({ ...board[index], ...change }, board[index]);
  }
});

test("where the set must choose among too many alike tiles, all of them are asked about", () => {
  const [hills, mountains] = ["hill", "mountain"].map((kind) =>
    tiles.filter(({ terrain }) => terrain === kind).map(({ index }) => index),
  );
  const chances = tiles.map(clearly);
  chances[hills[0]].terrain = TERRAINS.map((terrain) => ({ mountain: 0.9, hill: 0.1 })[terrain] ?? 0);
  const board = settleTiles(chances);
  assert.deepEqual(facesOf(board), facesOf(tiles));
  assert.deepEqual(new Set(outlined(board)), new Set([hills[0], ...mountains]));
});

test("four strange tokens on one board change no other tile", () => {
  const strangers = new Map([
    [tileWith(3), 5],
    [tileWith(8), 5],
    [tileWith(10), 6],
    [tileWith(11), 12],
  ]);
  const faces = facesOf(tiles.map((tile) => ({ ...tile, number: strangers.get(tile.index) ?? tile.number })));
  assert.deepEqual(facesOf(settleTiles(faces.map(clearly))), faces);
});
