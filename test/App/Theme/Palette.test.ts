import {DarkPalette, DimPalette, LightPalette} from '../../../App/Theme/Palette';

function computeLuminance(colour) {
  const channels = [1, 3, 5].map(index => parseInt(colour.slice(index, index + 2), 16) / 255);
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(pair) {
  const luminances = pair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries({LightPalette, DarkPalette, DimPalette}))('%s meets WCAG AA contrast', (_name, palette) => {
  const fills = [palette.link, palette.danger, palette.success, ...Object.values(palette.bands)];
  const pairs = [
    [palette.onBrand, palette.brand],
    ...fills.map(fill => [palette.onFill, fill]),
    ...[palette.warningTint, palette.dangerTint].flatMap(tint => [
      [palette.text, tint],
      [palette.link, tint],
    ]),
    ...[palette.text, palette.secondaryText, palette.warning, ...fills].flatMap(text =>
      [palette.background, palette.surface, palette.brandTint].map(background => [text, background]),
    ),
  ];
  expect(pairs.filter(pair => computeContrast(pair) < 4.5)).toEqual([]);
});
