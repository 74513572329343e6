/** A rectangle in map pixels at the current zoom, given by its center. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function isOverlapping(a: Box, b: Box, gap = 0): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap
  );
}

export function isContained(inner: Box, outer: Box): boolean {
  return (
    Math.abs(inner.x - outer.x) <= (outer.width - inner.width) / 2 &&
    Math.abs(inner.y - outer.y) <= (outer.height - inner.height) / 2
  );
}

export function hasCenterInside({ x, y }: Box, outer: Box): boolean {
  return isContained({ x, y, width: 0, height: 0 }, outer);
}
