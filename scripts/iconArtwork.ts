import {LightPalette} from '../App/Theme/Palette';

export interface Layer {
  pathData: string;
  colour: string;
}

/** Layers are drawn on Android's 108-unit adaptive icon canvas; the page stays inside its 66-unit safe circle. */
export const CANVAS_SIZE = 108;

const CENTRE = CANVAS_SIZE / 2;
const BAR_RADIUS = 1.75;
const BAR_PITCH = 6;
const BAR_CENTRE_Y = 57.5;
const BAR_LENGTHS = [4, 14, 25, 10, 17];

const BACKGROUND_PATH = `M0,0H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`;
const DISC_PATH = 'M18,54a36,36 0 1 0 72,0a36,36 0 1 0 -72,0Z';
const PAGE_PATH = 'M40,31H61L73,43V72a5,5 0 0 1 -5,5H40a5,5 0 0 1 -5,-5V36a5,5 0 0 1 5,-5Z';
const FOLD_PATH = 'M61,31L73,43H64a3,3 0 0 1 -3,-3Z';
const BARS_PATH = BAR_LENGTHS.map((barLength, barIndex) => {
  const left = CENTRE + (barIndex - (BAR_LENGTHS.length - 1) / 2) * BAR_PITCH - BAR_RADIUS;
  const arc = `a${BAR_RADIUS},${BAR_RADIUS} 0 0 1`;
  return `M${left},${BAR_CENTRE_Y - barLength / 2}${arc} ${2 * BAR_RADIUS},0v${barLength}${arc} ${-2 * BAR_RADIUS},0Z`;
}).join('');

/** A page with a waveform in place of its text. */
export const FOREGROUND_LAYERS: Layer[] = [
  {pathData: PAGE_PATH, colour: LightPalette.onBrand},
  {pathData: FOLD_PATH, colour: LightPalette.link},
  {pathData: BARS_PATH, colour: LightPalette.background},
];
export const SQUARE_LAYERS: Layer[] = [{pathData: BACKGROUND_PATH, colour: LightPalette.brand}, ...FOREGROUND_LAYERS];
export const DISC_LAYERS: Layer[] = [{pathData: DISC_PATH, colour: LightPalette.brand}, ...FOREGROUND_LAYERS];
/** For icons of which the system uses only the alpha channel. The even-odd fill rule cuts the bars out. */
export const SILHOUETTE_LAYERS: Layer[] = [{pathData: PAGE_PATH + BARS_PATH, colour: LightPalette.background}];
