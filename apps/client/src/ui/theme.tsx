import { getOrCreate } from '@atrium/domain/engine/collections';
import { createContext, type ReactNode, use } from 'react';
import { Platform, StyleSheet, type TextStyle, useWindowDimensions, type ViewStyle } from 'react-native';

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

const MIN_TABLET_HEIGHT = 600;
const LARGE_FONT_SCALE = 1.2;

export type ColorScheme = keyof typeof COLORS;

type Layout = 'phone' | 'tablet' | 'desktop';

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
  readonly layout: Layout;
  readonly isPhone: boolean;
  /** The system enlarges text so much that labels must wrap. */
  readonly hasLargeText: boolean;
  /** The smallest size of anything that can be pressed. */
  readonly targetSize: number;
  /** The size of a button's icon when it has no label. */
  readonly iconSize: 16 | 20 | 24;
  readonly fieldHeight: number;
  readonly controlRadius: number;
  /** The fill and border of a card, a popover or a toast. */
  readonly cardStyle: ViewStyle;
  readonly getTextStyle: (variant: TextVariant, weight?: FontWeight) => TextStyle;
}

const ICON_SIZES = { phone: 24, tablet: 20, desktop: 16 } as const;

const themes = new Map<string, Theme>();

function createTheme(scheme: ColorScheme, layout: Layout, hasLargeText: boolean): Theme {
  const colors = COLORS[scheme];
  const isPhone = layout === 'phone';

  return {
    scheme,
    colors,
    layout,
    isPhone,
    hasLargeText,
    targetSize: layout === 'desktop' ? 32 : 44,
    iconSize: ICON_SIZES[layout],
    fieldHeight: { phone: 48, tablet: 44, desktop: 36 }[layout],
    controlRadius: isPhone ? RADIUS.card : RADIUS.row,
    cardStyle: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.raised,
    },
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

function getTheme(scheme: ColorScheme, layout: Layout, hasLargeText = false): Theme {
  return getOrCreate(themes, `${scheme} ${layout} ${hasLargeText}`, () =>
    createTheme(scheme, layout, hasLargeText),
  );
}

function getLayout(width: number, height: number): Layout {
  // A phone keeps its layout when it is turned, and the largest tablet still needs touch targets.
  if (Platform.OS !== 'web') {
    return width < BREAKPOINT.tablet || height < MIN_TABLET_HEIGHT ? 'phone' : 'tablet';
  }

  if (width < BREAKPOINT.tablet) return 'phone';
  return width < BREAKPOINT.desktop ? 'tablet' : 'desktop';
}

const ThemeContext = createContext(getTheme('light', 'phone'));

/** Nest it to keep a part of the screen in one scheme. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const theme = getTheme(scheme, getLayout(width, height), fontScale >= LARGE_FONT_SCALE);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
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
