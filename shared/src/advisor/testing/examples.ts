import { VERTICES } from "../../board/geometry";
import { BOX_HARBORS, RESOURCES, type HarborType, type Terrain } from "../../board/pieces";
import { productionOf, type Production } from "../../board/production";
import { DEFAULT_OPTIONS, makeTile, type Board } from "../../board/schema";
import { analyse } from "../analyse";
import { SNAKE_ORDER } from "../placements";
import type { AnalysisResult, Placement, Players } from "../schema";
import type { Site } from "../spots";

const FACES = `
            forest-6   field-3     mountain-8
      pasture-10 hill-9    forest-4    mountain-5
  field-11  pasture-5  desert      field-11   hill-2
      forest-4   mountain-10 pasture-9 field-3
            hill-8     forest-12   pasture-6`;

/** The board of the worked examples in docs/scoring.md, with the classic harbors. */
export const EXAMPLE_BOARD: Board = {
  id: "example",
  tiles: FACES.trim()
    .split(/\s+/)
    .map((face, index) => {
      const [terrain, number] = face.split("-");
      return makeTile(index, terrain as Terrain, number ? Number(number) : null);
    }),
  harbors: BOX_HARBORS.map((type, slot) => ({ slot, type })),
  source: "generated",
  options: DEFAULT_OPTIONS,
  createdAt: "2026-01-01T00:00:00.000Z",
};

/** Finished turns on these vertices, in snake order. */
export function turnsAt(vertexIds: readonly number[], players: Players = 4): Placement[] {
  return vertexIds.map((vertexId, turn) => ({
    order: turn + 1,
    seat: SNAKE_ORDER[players][turn] ?? 1,
    vertexId,
    edgeId: VERTICES[vertexId].edges[0],
  }));
}

export function adviseExample(placements: Placement[] = []): AnalysisResult {
  return analyse({ board: EXAMPLE_BOARD, placements, players: 4 });
}

/** An imagined spot, with as much as the model's economy looks at. */
export function siteWith(given: Partial<Production>, harbor: HarborType | null = null): Partial<Site> {
  const resources = RESOURCES.filter((resource) => given[resource]);
  const yields = resources.map((resource) => ({ resource, number: 0, pips: given[resource] ?? 0 }));
  const pips = yields.reduce((sum, tile) => sum + tile.pips, 0);
  return { resources, yields, pips, production: productionOf([{ yields }]), harbor };
}
