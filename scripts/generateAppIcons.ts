// Renders the logo into the app icons and launch images of both native projects.

import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { LOGO_GEOMETRY } from '../src/design/logoGeometry';
import { darkColors, lightColors } from '../src/design/tokens';

const IOS_ASSETS = 'ios/Atoll/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

interface IconImage {
  path: string;
  sizePixels: number;
  /** The logo's share of the image width. */
  logoScale: number;
  color: string;
  background?: string;
}

const LAUNCH_LOGO = { sizePixels: 384, logoScale: 1 };
const IMAGES: IconImage[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    sizePixels: 1024,
    logoScale: 0.72,
    color: darkColors.accent,
    background: darkColors.background,
  },
  {
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_launcher_foreground.png`,
    sizePixels: 432,
    logoScale: 0.5,
    color: darkColors.accent,
  },
  {
    ...LAUNCH_LOGO,
    path: `${IOS_ASSETS}/LaunchLogo.imageset/light.png`,
    color: lightColors.accent,
  },
  { ...LAUNCH_LOGO, path: `${IOS_ASSETS}/LaunchLogo.imageset/dark.png`, color: darkColors.accent },
  {
    ...LAUNCH_LOGO,
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    color: lightColors.accent,
  },
  {
    ...LAUNCH_LOGO,
    path: `${ANDROID_RESOURCES}/drawable-night-xxxhdpi/launch_logo.png`,
    color: darkColors.accent,
  },
];

async function writeIconImage({
  path,
  sizePixels,
  logoScale,
  color,
  background,
}: IconImage): Promise<void> {
  const { size, ringPath, strokeWidth, dotRadius } = LOGO_GEOMETRY;
  const extent = size / logoScale;
  const origin = (size - extent) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${origin} ${origin} ${extent} ${extent}">
    <path d="${ringPath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    <circle cx="${size / 2}" cy="${size / 2}" r="${dotRadius}" fill="${color}"/>
  </svg>`;
  mkdirSync(dirname(path), { recursive: true });
  // The App Store rejects an icon with an alpha channel; flatten removes it.
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(path);
}

Promise.all(IMAGES.map(writeIconImage));
