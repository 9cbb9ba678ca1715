import { createTheme, type CSSVariablesResolver } from '@mantine/core';
import type { MouseEvent } from 'react';

/** Mantine hides this button from the keyboard, which has no other way to clear a Select. */
const CLEAR_BUTTON_PROPS = {
  tabIndex: 0,
  'aria-hidden': false,
  // Clearing unmounts the button, so its input takes the focus first.
  onClickCapture: (event: MouseEvent) =>
    event.currentTarget.closest('.mantine-Input-wrapper')?.querySelector('input')?.focus(),
};

export const theme = createTheme({
  fontFamily: 'Lato, system-ui, sans-serif',
  black: '#161B22',
  primaryColor: 'blue',
  // Mantine fills with shade 6, and its light variants put shade 9 on shade 1.
  // prettier-ignore
  colors: {
    blue: ['#F2F8FE', '#E3F0FC', '#CBE2F8', '#9CC7F0', '#5FA3E3', '#2B82D3', '#0B63B6', '#0A559C', '#084680', '#084680'],
    gray: ['#F4F6F8', '#EBEFF3', '#E3E8EE', '#E3E8EE', '#C3CCD7', '#687384', '#556070', '#414B59', '#2A323D', '#414B59'],
    green: ['#F0FAF3', '#DFF5E5', '#C5EBD0', '#94D6A7', '#5BB877', '#2E9150', '#14692F', '#115A28', '#0E4B21', '#14692F'],
    yellow: ['#FFF8EB', '#FFEFD2', '#FCE2B3', '#F5C878', '#E5A138', '#BF7410', '#8A4B00', '#763F00', '#613400', '#8A4B00'],
    red: ['#FEF4F3', '#FDE7E5', '#FBD9D6', '#F2A6A0', '#E5726A', '#D0453C', '#B3261E', '#9A2019', '#801B15', '#B3261E'],
  },
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: {
    fontWeight: '900',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.25' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.35' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.4' },
    },
  },
  radius: { sm: '0.375rem', md: '0.625rem', lg: '1rem', xl: '1.25rem' },
  defaultRadius: 'md',
  shadows: { xs: '0 1px 2px rgb(8 70 128 / 4%), 0 4px 16px rgb(8 70 128 / 5%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: { defaultProps: { variant: 'light' } },
    Anchor: { defaultProps: { inherit: true } },
    Badge: { defaultProps: { variant: 'light' } },
    Checkbox: { defaultProps: { radius: 'sm' } },
    InputClearButton: { defaultProps: { 'aria-label': 'Clear' } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } } },
    Paper: { defaultProps: { radius: 'lg', shadow: 'xs' } },
    Select: {
      defaultProps: {
        allowDeselect: false,
        checkIconPosition: 'right',
        clearButtonProps: CLEAR_BUTTON_PROPS,
      },
    },
    Text: { defaultProps: { size: 'sm' } },
    Textarea: { defaultProps: { autosize: true, minRows: 3, maxRows: 12 } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--page-gradient': 'linear-gradient(#E1EAF4, #F4F6F8 45%, #EDF3EE)',
    '--brand-gradient': 'linear-gradient(165deg, #084680, #052C52)',
    '--divider-border': '1px solid var(--mantine-color-gray-2)',
  },
  light: {},
  dark: {},
});
