const TIER_COUNT = 6;
const WIDTH_TO_HEIGHT = 0.21;

/** An SVG path for a pine whose trunk stands at (`x`, `baseY`). */
export function buildPinePath(x: number, baseY: number, height: number): string {
  const topY = baseY - height;
  const rightEdge: [offsetX: number, y: number][] = [];
  for (let tier = 1; tier <= TIER_COUNT; tier += 1) {
    const halfWidth = height * WIDTH_TO_HEIGHT * (0.15 + (0.85 * tier) / TIER_COUNT);
    const y = topY + (height * 0.9 * tier) / TIER_COUNT;
    const notchWidth = tier < TIER_COUNT ? halfWidth * 0.45 : height * 0.02;
    rightEdge.push([halfWidth, y], [notchWidth, y - height * 0.02]);
  }
  rightEdge.push([height * 0.02, baseY]);

  const drawEdge = (direction: number) =>
    rightEdge.map(([offsetX, y]) => `L${(x + direction * offsetX).toFixed(1)} ${y.toFixed(1)}`);
  return `M${x} ${topY}${drawEdge(1).join('')}${drawEdge(-1).reverse().join('')}Z`;
}
