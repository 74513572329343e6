import sharp from 'sharp';

const LOGO_PATH = 'scripts/icons/logo.svg';

/** Equals `ic_launcher_background` in the Android project's colors.xml. */
const BACKGROUND_COLOR = '#12231A';

const MONOCHROME_STYLESHEET =
  '.detail { display: none } .solid { fill: #FFF } .line { stroke: #FFF }';

const backgroundShapes = {
  none: '',
  square: '<rect width="100%" height="100%" />',
  roundedSquare: '<rect x="4%" y="4%" width="92%" height="92%" rx="18%" />',
  circle: '<circle cx="50%" cy="50%" r="48%" />',
};

export interface LogoStyle {
  background: keyof typeof backgroundShapes;
  /** The logo's diameter as a fraction of the image's width. */
  logoScale: number;
  isMonochrome?: boolean;
}

/** A square PNG. A `square` background leaves no alpha channel, which the App Store rejects. */
export async function renderLogo(sizePixels: number, style: LogoStyle): Promise<Buffer> {
  const stylesheet = style.isMonochrome ? MONOCHROME_STYLESHEET : undefined;
  const marginPixels = Math.round((sizePixels * (1 - style.logoScale)) / 2);
  const logo = await sharp(LOGO_PATH, { svg: { stylesheet } })
    .resize(sizePixels - 2 * marginPixels)
    .toBuffer();
  const backgroundSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}">
      <g fill="${BACKGROUND_COLOR}">${backgroundShapes[style.background]}</g>
    </svg>`;
  const image = sharp(Buffer.from(backgroundSvg)).composite([{ input: logo }]);
  return (style.background === 'square' ? image.removeAlpha() : image).png().toBuffer();
}
