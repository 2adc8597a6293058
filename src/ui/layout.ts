import { createContext, use } from 'react';

export type Size = { width: number; height: number };

/** The size of the app's root view, which is smaller than the window when the app shares it. */
export const AppSizeContext = createContext<Size>({ width: 0, height: 0 });

type Layout = Size & {
  /** A phone: one column. */
  isCompact: boolean;
  /** A tablet in landscape: columns side by side. */
  isWide: boolean;
  /** Room for the largest type. */
  isLarge: boolean;
  /** How many gauge panels fit side by side. */
  panelColumnCount: number;
};

export function useLayout(): Layout {
  const size = use(AppSizeContext);
  const isCompact = size.width < 760;
  const isWide = size.width >= 900;
  return {
    ...size,
    isCompact,
    isWide,
    isLarge: size.width >= 1140 && size.height >= 700,
    panelColumnCount: isCompact ? 1 : size.width >= 940 ? 3 : 2,
  };
}
