import { isContained, isOverlapping, type Box } from '../box';
import { labelStyles, type LabelStyleName } from './labelStyles';
import type { LabelText } from './measureLabel';

/** Labels with the same text keep at least this far apart. */
const REPEAT_DISTANCE_PIXELS = 230;
const OBSTACLE_GAP_PIXELS = 1;
const NUDGE_PIXELS = 22;
const LINE_CLEARANCE_PIXELS = 11;

export type Offset = [x: number, y: number];

export interface LabelCandidate {
  id: string;
  styleName: LabelStyleName;
  text: string;
  /** The dot or pin that the label names. */
  anchor: Box;
  /** Degrees clockwise. */
  angle: number;
}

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

function listSurroundingOffsets(x: number, y: number): Offset[] {
  return [
    [x, 0],
    [-x, 0],
    [0, y],
    [0, -y],
  ];
}

/** The offsets at which a label may stand, best first. */
function listOffsets({ styleName, anchor, angle }: LabelCandidate, text: LabelText): Offset[] {
  const { placement, gaps = [] } = labelStyles[styleName];
  switch (placement) {
    case 'on':
      return [[0, 0]];
    case 'near':
      return [[0, 0], ...listSurroundingOffsets(NUDGE_PIXELS, NUDGE_PIXELS + text.height / 2)];
    case 'alongside': {
      const radians = (angle * Math.PI) / 180;
      const x = Math.sin(radians) * LINE_CLEARANCE_PIXELS;
      const y = -Math.cos(radians) * LINE_CLEARANCE_PIXELS;
      return [
        [x, y],
        [-x, -y],
      ];
    }
    case 'beside':
      return gaps.flatMap(gap =>
        listSurroundingOffsets(
          (anchor.width + text.width) / 2 + gap,
          (anchor.height + text.height) / 2 + gap,
        ),
      );
  }
}

/** The bounding box of the rotated text. */
function getLabelBox({ anchor, angle }: LabelCandidate, text: LabelText, [x, y]: Offset): Box {
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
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
    const { margin, placement } = labelStyles[styleName];
    const previousOffset = previousOffsets.get(id);
    if (!previousOffset && !isOverlapping(anchor, view)) continue;
    // Two pins may share a name, and no label covers a pin.
    const conflicts = (label: PlacedLabel) =>
      isRepeat(candidate, label) || isOverlapping(anchor, label.box);
    if (styleName !== 'pin' && labels.some(conflicts)) continue;

    const text = measureLabel(candidate.text, styleName);
    const offsets = [...(previousOffset ? [previousOffset] : []), ...listOffsets(candidate, text)];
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
