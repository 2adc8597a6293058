import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { createContext, use } from 'react';

export const FONT_ASSETS = { Barlow_500Medium, Barlow_700Bold };

/** The smallest touch target, for a gloved finger. */
export const TOUCH_SIZE = 64;
export const CORNER_RADIUS = 6;
export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 } as const;
export type SpacingName = keyof typeof SPACING;

export const TYPE_SCALE = {
  body: { fontFamily: 'Barlow_500Medium', fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: 'Barlow_700Bold', fontSize: 18, lineHeight: 24 },
  control: { fontFamily: 'Barlow_700Bold', fontSize: 20, lineHeight: 26 },
  input: { fontFamily: 'Barlow_500Medium', fontSize: 22, lineHeight: 28 },
  title: { fontFamily: 'Barlow_700Bold', fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: 'Barlow_700Bold', fontSize: 34, lineHeight: 42 },
  readout: { fontFamily: 'Barlow_700Bold', fontSize: 50, lineHeight: 60 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

const LIGHT_PALETTE = {
  background: '#E4E8EB',
  surface: '#FFFFFF',
  inset: '#F1F4F5',
  text: '#10181F',
  mutedText: '#4B5963',
  divider: '#C3CCD2',
  outline: '#66757F',
  header: '#10181F',
  onHeader: '#FFFFFF',
  accent: '#FFC400',
  onAccent: '#10181F',
  selection: '#FFF4CC',
  info: '#0B5394',
  infoSurface: '#E0EEFA',
  success: '#0B6B3A',
  successSurface: '#DDF3E5',
  warning: '#7A4B00',
  warningSurface: '#FFEFC9',
  danger: '#B3261E',
  dangerSurface: '#FDE6E3',
  backdrop: '#10181FB8',
};
export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type Tone = 'info' | 'success' | 'warning' | 'danger';

const DARK_PALETTE: Palette = {
  background: '#0C1216',
  surface: '#19232B',
  inset: '#222F39',
  text: '#F1F4F5',
  mutedText: '#AEBBC4',
  divider: '#35444F',
  outline: '#8696A1',
  header: '#000000',
  onHeader: '#FFFFFF',
  accent: '#FFC400',
  onAccent: '#10181F',
  selection: '#383013',
  info: '#8CC6FA',
  infoSurface: '#122F48',
  success: '#76DBA1',
  successSurface: '#10351F',
  warning: '#FFCE6B',
  warningSurface: '#3D2C08',
  danger: '#FF9E94',
  dangerSurface: '#481713',
  backdrop: '#000000C4',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
