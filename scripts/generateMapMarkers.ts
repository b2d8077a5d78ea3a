// Writes Android's marker images: the icons of App/Components/MarkerIcon.tsx in the light palette.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {chromium} from '@playwright/test';

import type {MarkerAppearance} from '../App/Services/MapViewProps';
import {getMarkerImageName} from '../App/Services/MarkerImages';
import {AREA_NAMES} from '../App/Stores/MapCache/InitialState';
import {describeMarker, MarkerSizes} from '../App/Theme/MarkerDesign';
import {LightPalette} from '../App/Theme/Palette';
import {Sizes} from '../App/Theme/Spacing';
import {FontFamilies} from '../App/Theme/Typography';
import {MAX_LEVEL_DB, MIN_LEVEL_DB} from '../core/acoustics/bands';
import {PROJECT_DIRECTORY} from '../dev/environment';
import {CHROMIUM_ARGUMENTS, findChromium} from '../dev/server/chromium';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'android/app/src/main/res/drawable-xxhdpi');
const CANVAS = {
  size: Sizes.touchTarget,
  pixelRatio: 3,
  foreground: LightPalette.onFill,
  ...MarkerSizes,
};

function listAppearances(): MarkerAppearance[] {
  const appearances: MarkerAppearance[] = AREA_NAMES.map(areaName => ({kind: 'pin', areaName}));
  for (let levelDb = MIN_LEVEL_DB; levelDb <= MAX_LEVEL_DB; levelDb++) {
    for (const isStale of [false, true])
      appearances.push({kind: 'cell', levelDb, isStale}, {kind: 'cluster', levelDb, isStale});
  }
  return [...appearances, {kind: 'user'}];
}

/** Runs in the page. Returns a WebP image in base64. */
function drawMarker([canvas, marker]: readonly [typeof CANVAS, ReturnType<typeof describeMarker>]): string {
  const element = document.createElement('canvas');
  element.width = element.height = canvas.size * canvas.pixelRatio;
  const context = element.getContext('2d') as CanvasRenderingContext2D;
  context.setTransform(canvas.pixelRatio, 0, 0, canvas.pixelRatio, element.width / 2, element.height / 2);
  const layers = [
    [marker.colour, marker.hasHalo ? canvas.haloOpacity : 0, canvas.halo, canvas.halo / 2],
    [canvas.foreground, 1, marker.size, marker.radius],
    [marker.colour, 1, marker.size - 2 * canvas.border, marker.radius - canvas.border],
  ] as const;
  for (const [fillStyle, globalAlpha, size, radius] of layers) {
    Object.assign(context, {fillStyle, globalAlpha}).beginPath();
    context.roundRect(-size / 2, -size / 2, size, size, radius);
    context.fill();
  }
  Object.assign(context, {fillStyle: canvas.foreground, font: `${marker.fontSize}px Marker`, textAlign: 'center'});
  context.fillText(marker.text, 0, context.measureText('0').actualBoundingBoxAscent / 2);
  return element.toDataURL('image/webp', 0.8).split(',')[1];
}

async function generateMapMarkers() {
  const browser = await chromium.launch({executablePath: findChromium(), args: CHROMIUM_ARGUMENTS});
  try {
    const page = await browser.newPage();
    const font = readFileSync(join(PROJECT_DIRECTORY, `App/Assets/Fonts/${FontFamilies.bold}.ttf`), 'base64');
    await page.addStyleTag({content: `@font-face {font-family: Marker; src: url(data:font/ttf;base64,${font})}`});
    await page.evaluate(() => document.fonts.load('1px Marker').then(() => undefined));
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    for (const appearance of listAppearances()) {
      const image = await page.evaluate(drawMarker, [CANVAS, describeMarker(appearance, LightPalette)] as const);
      writeFileSync(join(OUTPUT_DIRECTORY, `${getMarkerImageName(appearance)}.webp`), image, 'base64');
    }
  } finally {
    await browser.close();
  }
}

void generateMapMarkers();
