import { createTheme, type CSSVariablesResolver } from '@mantine/core';

import { t } from './translations.ts';

/** The app's tokens, as Mantine's ten-shade scales. */
export const theme = createTheme({
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  headings: { fontWeight: '600' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  primaryColor: 'blue',
  primaryShade: 6,
  black: '#17191E',
  colors: {
    blue: [
      '#F3F6FE',
      '#E8EDFC',
      '#C5D3FB',
      '#ABC0FF',
      '#92ADFF',
      '#4B70E0',
      '#2650CF',
      '#2146B6',
      '#1C3C9C',
      '#202B4A',
    ],
    red: [
      '#FEF5F5',
      '#FCECEB',
      '#F8CBC7',
      '#FFADA6',
      '#FF8A80',
      '#D23434',
      '#B92929',
      '#A32323',
      '#8A1D1D',
      '#3A1F1F',
    ],
    green: [
      '#F1FAF4',
      '#E4F4EA',
      '#BCE6CD',
      '#96DDB5',
      '#6CD198',
      '#23894F',
      '#17703F',
      '#146237',
      '#11532F',
      '#173023',
    ],
    dark: [
      '#ECEDF0',
      '#B8BDC7',
      '#999FAB',
      '#737A87',
      '#2D3138',
      '#262930',
      '#1F2227',
      '#17191D',
      '#121417',
      '#10131A',
    ],
  },
  components: {
    Modal: {
      defaultProps: {
        centered: true,
        overlayProps: { backgroundOpacity: 0.3 },
        radius: 'lg',
        closeButtonProps: { 'aria-label': t('close') },
      },
      styles: { title: { fontWeight: 600 } },
    },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': t('close') } } },
    Switch: { defaultProps: { withThumbIndicator: false } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm', tt: 'none', fw: 500 } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--mantine-color-dimmed': '#616672',
    '--mantine-color-placeholder': '#616672',
    '--mantine-color-blue-light-color': '#2650CF',
    '--mantine-color-blue-light-hover': '#DDE5FB',
    '--atrium-panel': '#F7F7F8',
  },
  dark: {
    '--mantine-color-error': '#FF8A80',
    '--mantine-color-placeholder': '#999FAB',
    '--mantine-color-blue-light': '#202B4A',
    '--mantine-color-blue-light-color': '#92ADFF',
    '--mantine-color-gray-light': '#262930',
    '--atrium-panel': '#121417',
  },
});
