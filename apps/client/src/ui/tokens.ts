/** The design tokens. LOOK.md explains how they are used. */

const lightColors = {
  surface: '#FFFFFF',
  panel: '#F7F7F8',
  raised: '#FFFFFF',
  fill: '#EDEEF1',
  thumb: '#FFFFFF',
  line: '#E1E3E7',
  control: '#858A95',
  text: '#17191E',
  text2: '#484D58',
  text3: '#616672',
  accent: '#2650CF',
  accentSoft: '#E8EDFC',
  danger: '#B92929',
  dangerSoft: '#FCECEB',
  warning: '#805200',
  warningSoft: '#FDF3DC',
  success: '#17703F',
  successSoft: '#E4F4EA',
  onSolid: '#FFFFFF',
  hangUp: '#D23434',
  onHangUp: '#FFFFFF',
  scrim: '#10131A33',
  avatar1: '#CFDCF1',
  avatar2: '#DAEBDF',
  avatar3: '#F3E3CE',
  avatar4: '#E8DEF1',
  avatar5: '#F4DCDC',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Readonly<Record<ColorName, string>>;

const darkColors: Colors = {
  surface: '#17191D',
  panel: '#121417',
  raised: '#1F2227',
  fill: '#262930',
  thumb: '#3A3F48',
  line: '#2D3138',
  control: '#737A87',
  text: '#ECEDF0',
  text2: '#B8BDC7',
  text3: '#999FAB',
  accent: '#92ADFF',
  accentSoft: '#202B4A',
  danger: '#FF8A80',
  dangerSoft: '#3A1F1F',
  warning: '#EFC169',
  warningSoft: '#332A15',
  success: '#6CD198',
  successSoft: '#173023',
  onSolid: '#10131A',
  hangUp: '#D23434',
  onHangUp: '#FFFFFF',
  scrim: '#00000080',
  avatar1: '#2F3E58',
  avatar2: '#2A4637',
  avatar3: '#52402A',
  avatar4: '#453657',
  avatar5: '#573436',
};

export const COLORS = { light: lightColors, dark: darkColors } as const;

/** A CSS font list. It avoids `system-ui`, which on Linux can be a font with black-and-white emoji. */
export const SYSTEM_FONTS = '-apple-system, "Segoe UI", Roboto, Arial, "Noto Color Emoji", sans-serif';

export type FontWeight = 400 | 500 | 600 | 700;

/** Sizes are `[font size, line height]`. */
export const TYPE_SCALE = {
  display: { weight: 700, tracking: -0.4, phone: [28, 34], desktop: [24, 30] },
  title: { weight: 600, tracking: -0.4, phone: [20, 26], desktop: [18, 24] },
  heading: { weight: 600, tracking: -0.1, phone: [17, 22], desktop: [15, 20] },
  body: { weight: 400, tracking: -0.1, phone: [16, 22], desktop: [14, 21] },
  label: { weight: 400, tracking: 0, phone: [14, 20], desktop: [13, 18] },
  caption: { weight: 400, tracking: 0, phone: [12, 16], desktop: [12, 16] },
  micro: { weight: 500, tracking: 0, phone: [11, 14], desktop: [11, 14] },
} as const;

/** The 200% that WCAG asks for. iOS offers over 350%, at which a phone's header holds one word. */
export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof TYPE_SCALE;

export const RADIUS = { badge: 4, row: 8, card: 12, dialog: 16, full: 999 } as const;
export const BREAKPOINT = { tablet: 768, desktop: 1200 } as const;
export const PANE_WIDTH = { rail: 72, list: 300, detail: 360 } as const;
export const GUTTER = 16;
export const OVERLAY_SHADOW = '0 16px 48px rgba(0, 0, 0, 0.2)';
