import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { usePalette, type ColorName } from '../theme';

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Decorative: a word next to it, or the control's label, carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'text', size = 26 }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
});
