import { RADIANS_PER_DEGREE } from '../../../domain/geo/distance';
import { hasCenterInside, isContained, isOverlapping, type Box } from '../box';
import { labelStyles, type LabelStyleName } from './labelStyles';
import { listOffsets, type LabelCandidate, type Offset } from './listOffsets';
import type { LabelText } from './measureLabel';

/** Labels with the same text keep at least this far apart. */
const REPEAT_DISTANCE_PIXELS = 230;
const OBSTACLE_GAP_PIXELS = 1;

export interface PlacedLabel extends LabelCandidate, LabelText {
  /** From the center of the anchor to the center of the text. */
  offset: Offset;
  box: Box;
}

interface PlacementOptions {
  obstacles: Box[];
  /** A label first appears only where it fits wholly inside this box. */
  view: Box;
  /** By candidate id. A label that is showing keeps its offset, so that panning does not move it. */
  previousOffsets: Map<string, Offset>;
  measureLabel(text: string, styleName: LabelStyleName): LabelText;
}

/** The bounding box of the rotated text. */
function getLabelBox({ anchor, angle }: LabelCandidate, text: LabelText, [x, y]: Offset): Box {
  const sine = Math.abs(Math.sin(angle * RADIANS_PER_DEGREE));
  const cosine = Math.abs(Math.cos(angle * RADIANS_PER_DEGREE));
  return {
    x: anchor.x + x,
    y: anchor.y + y,
    width: text.width * cosine + text.height * sine,
    height: text.width * sine + text.height * cosine,
  };
}

function isRepeat({ text, anchor }: LabelCandidate, label: PlacedLabel): boolean {
  return (
    label.text === text &&
    Math.hypot(label.anchor.x - anchor.x, label.anchor.y - anchor.y) < REPEAT_DISTANCE_PIXELS
  );
}

/** Places `candidates` greedily, in order, and drops each one that has no free position. */
export function placeLabels(
  candidates: LabelCandidate[],
  { obstacles, view, previousOffsets, measureLabel }: PlacementOptions,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  const symbolBoxes = [...obstacles];

  for (const candidate of candidates) {
    const { id, styleName, anchor } = candidate;
    const { margin, placement, canNameCoveredAnchor } = labelStyles[styleName];
    const previousOffset = previousOffsets.get(id);
    if (!previousOffset && !hasCenterInside(anchor, view)) continue;

    const hasConflict = (label: PlacedLabel) =>
      isRepeat(candidate, label) ||
      isOverlapping(anchor, label.box) ||
      isOverlapping(anchor, label.anchor, margin);
    // Pins may share a name or stand close together.
    if (styleName !== 'pin' && labels.some(hasConflict)) continue;

    if (!canNameCoveredAnchor && obstacles.some(obstacle => hasCenterInside(anchor, obstacle)))
      continue;

    const text = measureLabel(candidate.text, styleName);
    const offsets = [
      ...(previousOffset ? [previousOffset] : []),
      ...listOffsets(candidate, text, obstacles),
    ];
    const offset = offsets.find(option => {
      const box = getLabelBox(candidate, text, option);
      return (
        (option === previousOffset || isContained(box, view)) &&
        !symbolBoxes.some(symbolBox => isOverlapping(box, symbolBox, OBSTACLE_GAP_PIXELS)) &&
        !labels.some(label => isOverlapping(box, label.box, margin))
      );
    });
    if (!offset) continue;
    labels.push({ ...candidate, ...text, offset, box: getLabelBox(candidate, text, offset) });
    if (placement === 'beside') symbolBoxes.push(anchor);
  }
  return labels;
}
