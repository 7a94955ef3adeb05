import { getOrCreate } from '@atrium/domain/engine/collections';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions, type ViewStyle } from 'react-native';

import { getFontFamily } from './fonts.ts';
import {
  BREAKPOINT,
  COLORS,
  type Colors,
  type FontWeight,
  RADIUS,
  type TextVariant,
  TYPE_SCALE,
} from './tokens.ts';

export type ColorScheme = keyof typeof COLORS;

type Layout = 'phone' | 'tablet' | 'desktop';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
  readonly layout: Layout;
  readonly isPhone: boolean;
  /** The smallest size of anything that can be pressed. */
  readonly targetSize: number;
  /** The size of a button's icon when it has no label. */
  readonly iconSize: 16 | 20 | 24;
  readonly fieldHeight: number;
  readonly controlRadius: number;
  readonly getTextStyle: (variant: TextVariant, weight?: FontWeight) => TextStyle;
}

const ICON_SIZES = { phone: 24, tablet: 20, desktop: 16 } as const;

const themes = new Map<string, Theme>();

function createTheme(scheme: ColorScheme, layout: Layout): Theme {
  const isPhone = layout === 'phone';

  return {
    scheme,
    colors: COLORS[scheme],
    layout,
    isPhone,
    targetSize: layout === 'desktop' ? 32 : 44,
    iconSize: ICON_SIZES[layout],
    fieldHeight: { phone: 48, tablet: 44, desktop: 36 }[layout],
    controlRadius: isPhone ? RADIUS.card : RADIUS.row,
    getTextStyle(variant, weight = TYPE_SCALE[variant].weight) {
      const [fontSize, lineHeight] = TYPE_SCALE[variant][isPhone ? 'phone' : 'desktop'];
      return {
        fontFamily: getFontFamily(weight),
        fontSize,
        lineHeight,
        letterSpacing: TYPE_SCALE[variant].tracking,
      };
    },
  };
}

function getTheme(scheme: ColorScheme, layout: Layout): Theme {
  return getOrCreate(themes, `${scheme} ${layout}`, () => createTheme(scheme, layout));
}

function getLayout(width: number): Layout {
  if (width < BREAKPOINT.tablet) return 'phone';
  return width < BREAKPOINT.desktop ? 'tablet' : 'desktop';
}

const ThemeContext = createContext(getTheme('light', 'phone'));

/** Nest it to keep a part of the screen in one scheme. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  return <ThemeContext value={getTheme(scheme, getLayout(width))}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that are built once per theme. */
export function createStyleHook<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (theme: Theme) => TStyles,
): () => TStyles {
  const stylesByTheme = new Map<Theme, TStyles>();

  return function useStyles(): TStyles {
    const theme = useTheme();
    return getOrCreate(stylesByTheme, theme, () => StyleSheet.create(buildStyles(theme)));
  };
}

const sharedStyles = new Map<string, TextStyle | ViewStyle>();

/** Registers one style per `key`. Browsers then apply a class, where an inline style is converted on every render. */
export function getSharedStyle<TStyle extends TextStyle | ViewStyle>(
  key: string,
  buildStyle: () => TStyle,
): TStyle {
  return getOrCreate(sharedStyles, key, () => StyleSheet.create({ style: buildStyle() }).style) as TStyle;
}
