const FIRST_RING_CAPACITY = 6;

/** `count` offsets on concentric rings, at least `spacing` apart, each ring starting in the west. */
export function getFanOffsets(count: number, spacing: number): [number, number][] {
  const offsets: [number, number][] = [];
  for (let ring = 1; offsets.length < count; ring++) {
    const ringCount = Math.min(count - offsets.length, ring * FIRST_RING_CAPACITY);
    const radius =
      ring === 1 ? spacing / (2 * Math.sin(Math.PI / Math.max(2, ringCount))) : ring * spacing;
    for (let index = 0; index < ringCount; index++) {
      const angle = (2 * Math.PI * (index + 0.5)) / ringCount - Math.PI;
      offsets.push([radius * Math.cos(angle), radius * Math.sin(angle)]);
    }
  }
  return offsets;
}
