import type { Path } from '../../domain/geo/geometry';
import { getSegments } from './planarGeometry';

/**
 * The lines that two rings have in common, each once. A county's own outline is no use for drawing:
 * its coarse coastline would cross the land, and neighbors' dashes would fill each other's gaps.
 */
export function findSharedBorders(rings: Path[]): Path[] {
  const earlierVertexKeys = new Set<string>();
  const borders: Path[] = [];
  for (const ring of rings) {
    for (const [start, end] of getSegments(ring)) {
      if (!earlierVertexKeys.has(String(start)) || !earlierVertexKeys.has(String(end))) continue;
      const border = borders.at(-1);
      if (border?.at(-1) === start) border.push(end);
      else borders.push([start, end]);
    }
    for (const vertex of ring) earlierVertexKeys.add(String(vertex));
  }
  return borders;
}
