/** Renders the app icons and the splash logo into the native projects. */
import fs from 'node:fs';
import path from 'node:path';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { PNG } from 'pngjs';
import { APP_DIRECTORY } from '../App/content/paths.js';
import { readPackageFile } from '../App/content/readPackageFile.js';
import { BRAND_COLORS } from '../App/src/theme/tokens.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Mingtang/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 };

/** `size` is the image's edge and `iconSize` the edge of the visible icon, both in dp. */
const LAYOUTS = {
  appStore: { size: 1024, iconSize: 1024, cornerRatio: 0, colorType: 'rgb' },
  legacyLauncher: { size: 48, iconSize: 44 },
  // Launchers show the central 72 dp of an adaptive icon, often masked to a circle.
  adaptiveForeground: { size: 108, iconSize: 66, background: 'none' },
  // Android masks the splash logo to a circle of 192 dp.
  androidSplash: { size: 288, iconSize: 120 },
  iosSplash: { size: 120, iconSize: 120 },
};

await initWasm(readPackageFile('@resvg/resvg-wasm/index_bg.wasm'));
const fontBuffers = [
  readPackageFile('@expo-google-fonts/noto-serif-sc/600SemiBold/NotoSerifSC_600SemiBold.ttf'),
];

function createSvg({ size, iconSize, cornerRatio = 0.225, background = BRAND_COLORS.background }) {
  const fontSize = iconSize * 0.64;
  // The centre of an ideograph's em box is 0.38 em above the baseline.
  const baselineY = fontSize * 0.38;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    <rect x="${-iconSize / 2}" y="${-iconSize / 2}" width="${iconSize}" height="${iconSize}"
      rx="${iconSize * cornerRatio}" fill="${background}"/>
    <text y="${baselineY}" font-size="${fontSize}" text-anchor="middle"
      fill="${BRAND_COLORS.foreground}">明</text>
  </svg>`;
}

function writeIcon(relativePath, layout, scale) {
  const fitTo = { mode: 'width', value: layout.size * scale };
  const rendered = new Resvg(createSvg(layout), { fitTo, font: { fontBuffers } }).render().asPng();
  // App Store Connect rejects an icon with an alpha channel.
  const colorType = PNG_COLOR_TYPES[layout.colorType ?? 'rgba'];
  const bytes = PNG.sync.write(PNG.sync.read(Buffer.from(rendered)), { colorType });
  fs.writeFileSync(path.join(APP_DIRECTORY, relativePath), bytes);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
  writeIcon(`${mipmapDirectory}/ic_launcher.png`, LAYOUTS.legacyLauncher, scale);
  writeIcon(`${mipmapDirectory}/ic_launcher_foreground.png`, LAYOUTS.adaptiveForeground, scale);
  writeIcon(`${drawableDirectory}/splashscreen_logo.png`, LAYOUTS.androidSplash, scale);
}
for (const [suffix, scale] of Object.entries(IOS_SCALES)) {
  writeIcon(`${IOS_ASSETS}/SplashScreenLogo.imageset/image${suffix}.png`, LAYOUTS.iosSplash, scale);
}
writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, LAYOUTS.appStore, 1);
