import fs from 'node:fs/promises';
import path from 'node:path';

import { DARK_PALETTE } from '@tuckleaf/theme';
import sharp from 'sharp';

const THEME_ASSETS = path.resolve(import.meta.dirname, '../../../packages/theme/assets');
const ANDROID_RESOURCES = path.resolve(import.meta.dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.resolve(import.meta.dirname, '../ios/Tuckleaf/Images.xcassets');

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const BROWSER_ICON_SIZES = [16, 32, 48, 128];

/** Centred squares, in points: the image, the background tile on it, and the mark on that. */
interface IconLayout {
  imageSize: number;
  tileSize: number;
  tileRadius: number;
  markSize: number;
}

const IOS_ICON = { imageSize: 1024, tileSize: 1024, tileRadius: 0, markSize: 700 };
const IOS_SPLASH = { imageSize: 112, tileSize: 112, tileRadius: 26, markSize: 78 };
const ANDROID_SPLASH = { ...IOS_SPLASH, imageSize: 288 };
const ANDROID_LEGACY_ICON = { imageSize: 48, tileSize: 44, tileRadius: 10, markSize: 32 };
/** A launcher may crop this to a circle 66 points wide. */
const ANDROID_FOREGROUND = { imageSize: 108, tileSize: 0, tileRadius: 0, markSize: 48 };
const BROWSER_ICON = { imageSize: 16, tileSize: 16, tileRadius: 3.5, markSize: 13 };

const markSvg = await fs.readFile(path.join(THEME_ASSETS, 'mark.svg'), 'utf8');

async function writeIcon(outputPath: string, layout: IconLayout, scale: number): Promise<void> {
  const { imageSize, tileSize, tileRadius, markSize } = layout;
  const pixelSize = imageSize * scale;
  const getBounds = (size: number) => {
    const offset = (imageSize - size) / 2;
    return `x="${offset}" y="${offset}" width="${size}" height="${size}"`;
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${imageSize} ${imageSize}">
    <rect ${getBounds(tileSize)} rx="${tileRadius}" fill="${DARK_PALETTE.elevated}" />
    <svg ${getBounds(markSize)}>${markSvg}</svg>
  </svg>`;

  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (layout === IOS_ICON) image.removeAlpha();
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writeIcon(`${mipmapDirectory}/ic_launcher.png`, ANDROID_LEGACY_ICON, scale);
  await writeIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, ANDROID_FOREGROUND, scale);
  await writeIcon(
    `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`,
    ANDROID_SPLASH,
    scale,
  );
}

await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, IOS_ICON, 1);
for (const scale of [2, 3]) {
  await writeIcon(`${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`, IOS_SPLASH, scale);
}

for (const size of BROWSER_ICON_SIZES) {
  await writeIcon(`${THEME_ASSETS}/icon-${size}.png`, BROWSER_ICON, size / BROWSER_ICON.imageSize);
}
