import { labelStyles, type LabelStyleName } from './labelStyles';

const LINE_HEIGHT_PIXELS = 14;
const SHIELD_HEIGHT_PIXELS = 20;
const SHIELD_PADDING_PIXELS = 9;
const MAX_LINE_LENGTH = 16;
const MAX_TEXT_LENGTH = 60;

export interface LabelText {
  lines: string[];
  width: number;
  height: number;
}

/** One context per font, because setting `font` costs more than measuring. */
const contexts = new Map<string, CanvasRenderingContext2D>();

function measureWidth(line: string, font: string): number {
  let context = contexts.get(font);
  if (!context) {
    context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
    context.font = font;
    contexts.set(font, context);
  }
  return context.measureText(line).width;
}

/** Breaks `text` at the space nearest to its middle if it is longer than `maxLength`. */
function wrapText(text: string, maxLength: number): string[] {
  const middle = text.length / 2;
  const [breakIndex] = [text.lastIndexOf(' ', middle), text.indexOf(' ', middle)]
    .filter(index => index > 0)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  if (text.length <= maxLength || breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex), text.slice(breakIndex + 1)];
}

export function measureLabel(text: string, styleName: LabelStyleName): LabelText {
  const { font, placement, tracking = 0 } = labelStyles[styleName];
  const shortText = text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH - 1)}…` : text;
  const lines = tracking
    ? wrapText(shortText.toUpperCase(), 0)
    : wrapText(shortText, placement === 'alongside' ? Infinity : MAX_LINE_LENGTH);
  const width = Math.ceil(
    Math.max(...lines.map(line => measureWidth(line, font) + line.length * tracking)),
  );
  if (placement !== 'on') return { lines, width, height: lines.length * LINE_HEIGHT_PIXELS };
  const shieldWidth = Math.max(SHIELD_HEIGHT_PIXELS, width + SHIELD_PADDING_PIXELS);
  return { lines, width: shieldWidth, height: SHIELD_HEIGHT_PIXELS };
}
