import type {Band} from '../../core/contracts/enums';

export interface Palette {
  brand: string;
  onBrand: string;
  brandTint: string;
  link: string;
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  separator: string;
  inputBorder: string;
  disabled: string;
  danger: string;
  dangerTint: string;
  warning: string;
  warningTint: string;
  success: string;
  /** Text on a band, danger, success or link fill. */
  onFill: string;
  bands: Record<Band, string>;
}

export const LightPalette: Palette = {
  brand: '#4CC3D9',
  onBrand: '#101010',
  brandTint: '#EDF9FB',
  link: '#0A6B7C',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  text: '#101010',
  secondaryText: '#566064',
  separator: '#D3DADC',
  inputBorder: '#7A8488',
  disabled: '#E4E9EA',
  danger: '#B0123C',
  dangerTint: '#FBEDF1',
  warning: '#7A5700',
  warningTint: '#FDF5E0',
  success: '#1B7F4B',
  onFill: '#FFFFFF',
  bands: {quiet: '#1B7F4B', moderate: '#8A6300', loud: '#B84407', very_loud: '#B0123C'},
};

export const DarkPalette: Palette = {
  brand: '#4CC3D9',
  onBrand: '#101010',
  brandTint: '#14252A',
  link: '#6FD2E4',
  background: '#0E1315',
  surface: '#1B2326',
  text: '#EEF3F4',
  secondaryText: '#A5B1B5',
  separator: '#2F3A3E',
  inputBorder: '#78858A',
  disabled: '#283135',
  danger: '#FF8AA5',
  dangerTint: '#331820',
  warning: '#EBC45C',
  warningTint: '#2D2612',
  success: '#5FD397',
  onFill: '#101010',
  bands: {quiet: '#5FD397', moderate: '#EBC45C', loud: '#FF9D62', very_loud: '#FF8AA5'},
};

/** Used during an overnight measurement: no large bright area, on a black that turns OLED pixels off. */
export const DimPalette: Palette = {
  ...DarkPalette,
  brand: '#10282D',
  onBrand: '#8FA3A8',
  brandTint: '#050C0E',
  link: '#559CAA',
  background: '#000000',
  surface: '#0E1315',
  text: '#97A0A3',
  secondaryText: '#838F93',
  separator: '#1A2123',
  disabled: '#12181A',
  bands: {quiet: '#45996D', moderate: '#A38840', loud: '#BA7348', very_loud: '#BE6A7E'},
};
