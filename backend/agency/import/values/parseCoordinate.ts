import { ValueError } from './ValueError';

/** Five decimals resolve about one meter. */
const COORDINATE_SCALE = 1e5;

const NUMBER = String.raw`(\d+(?:\.\d+)?(?:[eE]\+?\d+)?)`;
const DEGREES_PATTERN = new RegExp(
  `^[+-]?${NUMBER}°?(?:[° ] ?${NUMBER}['′’]?(?:['′’ ] ?${NUMBER}["″”]?)?)?$`,
);

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Reads "-69.7795", "69,7795 W" and `69°46'46" W`. A comma is never a thousands mark here. */
export function parseCoordinate(text: string): number {
  const signedText = text
    .replace(/^[nsew] ?| ?[nsew]$/i, '')
    .replace('−', '-')
    .replace(',', '.');
  const [, degrees, minutes = 0, seconds = 0] = DEGREES_PATTERN.exec(signedText) ?? [];
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (!(magnitude <= 180 && Number(minutes) < 60 && Number(seconds) < 60)) {
    throw new ValueError('is not in degrees, such as 44.3106 or -69.7795');
  }
  const isNegative = /[-−sw]/i.test(text);
  return roundCoordinate(isNegative ? -magnitude : magnitude);
}
