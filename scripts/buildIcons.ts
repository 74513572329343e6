import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { renderLogo, type LogoStyle } from './icons/renderLogo';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Pinewater/Images.xcassets';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LAUNCH_LOGO_POINTS = 144;

/** Every launcher mask shows the central 66 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_LOGO_SCALE = 56 / 108;

const plainLogo: LogoStyle = { background: 'none', logoScale: 1 };
const adaptiveLogo: LogoStyle = { background: 'none', logoScale: ADAPTIVE_LOGO_SCALE };

const androidImages: Record<string, Record<string, LogoStyle & { sizeDp: number }>> = {
  mipmap: {
    ic_launcher: { sizeDp: 48, background: 'roundedSquare', logoScale: 0.76 },
    ic_launcher_round: { sizeDp: 48, background: 'circle', logoScale: 0.76 },
    ic_launcher_foreground: { sizeDp: 108, ...adaptiveLogo },
    ic_launcher_monochrome: { sizeDp: 108, ...adaptiveLogo, isMonochrome: true },
  },
  drawable: {
    ic_notification: { sizeDp: 24, ...plainLogo, isMonochrome: true },
    launch_logo: { sizeDp: LAUNCH_LOGO_POINTS, ...plainLogo },
  },
};

async function writeImage(path: string, sizePixels: number, style: LogoStyle): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await renderLogo(sizePixels, style));
}

for (const [resourceType, images] of Object.entries(androidImages)) {
  for (const [name, image] of Object.entries(images)) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      const path = `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`;
      await writeImage(path, image.sizeDp * scale, image);
    }
  }
}

await writeImage(`${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`, 1024, {
  background: 'square',
  logoScale: 0.8,
});
for (const scale of IOS_SCALES) {
  const path = `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
  await writeImage(path, LAUNCH_LOGO_POINTS * scale, plainLogo);
}
