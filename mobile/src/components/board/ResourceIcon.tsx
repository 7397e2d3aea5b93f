import type { Resource } from "@island/shared";
import type { ReactElement } from "react";
import { TERRAIN_OF } from "@/lib/board/artwork";
import { TerrainIcon } from "./TerrainIcon";

export function ResourceIcon({ resource, size }: { resource: Resource; size?: number }): ReactElement {
  return <TerrainIcon terrain={TERRAIN_OF[resource]} size={size} />;
}
