// Maps the app's colour tokens onto Mantine. Style sheets read a token as `var(--sc-token-name)`.
import { colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { kebabCase, mapValues } from 'es-toolkit';
import { darkColors, lightColors, shadows } from '../appModules.js';

/** The values of a component's `color` prop, each with its foreground and background token. */
const TONES = {
  primary: ['primary', 'primaryTint'],
  onAir: ['onAir', 'onAirTint'],
  success: ['success', 'successTint'],
  warning: ['warning', 'warningTint'],
  error: ['error', 'errorTint'],
  neutral: ['textSecondary', 'border'],
};

// Mantine's ten shades for dark surfaces, from text to page background.
const DARK_PALETTE_TOKENS = [
  'text',
  'textSecondary',
  'textSecondary',
  'controlBorder',
  'border',
  'border',
  'card',
  'card',
  'background',
  'background',
];

function buildToneVariables(tone, color, tint) {
  const prefix = `--mantine-color-${tone}`;
  return {
    [`${prefix}-text`]: color,
    [`${prefix}-filled`]: color,
    [`${prefix}-filled-hover`]: `color-mix(in srgb, ${color} 85%, var(--sc-text))`,
    [`${prefix}-light`]: tint,
    [`${prefix}-light-hover`]: `color-mix(in srgb, ${tint} 94%, ${color})`,
    [`${prefix}-light-color`]: color,
    [`${prefix}-outline`]: color,
    [`${prefix}-outline-hover`]: tint,
  };
}

function buildSchemeVariables(colors) {
  const variables = {
    '--mantine-color-body': colors.card,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-error': colors.error,
    '--mantine-color-disabled': colors.border,
    '--mantine-color-disabled-color': colors.controlBorder,
    '--mantine-color-default': colors.card,
    '--mantine-color-default-hover': colors.background,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors.border,
  };
  for (const [token, value] of Object.entries(colors)) {
    variables[`--sc-${kebabCase(token)}`] = String(value);
  }
  for (const [tone, [colorToken, tintToken]] of Object.entries(TONES)) {
    Object.assign(variables, buildToneVariables(tone, colors[colorToken], colors[tintToken]));
  }
  return variables;
}

export function resolveCssVariables() {
  return {
    variables: {},
    light: buildSchemeVariables(lightColors),
    dark: buildSchemeVariables(darkColors),
  };
}

function resolveVariantColors(input) {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--sc-on-primary)' } : colors;
}

// The listbox itself scrolls. Mantine's default wraps it in a region that a keyboard cannot focus.
const SELECT_THEME = {
  defaultProps: { withScrollArea: false },
  styles: { options: { maxHeight: 300, overflowY: 'auto' } },
};

export const theme = createTheme({
  colors: {
    ...mapValues(TONES, ([token]) => colorsTuple(lightColors[token])),
    dark: DARK_PALETTE_TOKENS.map((token) => darkColors[token]),
  },
  primaryColor: 'primary',
  variantColorResolver: resolveVariantColors,
  fontFamily: '"Pretendard Variable", system-ui, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem' },
  headings: {
    sizes: {
      h1: { fontSize: '1.375rem' },
      h2: { fontSize: '1.125rem' },
      h3: { fontSize: '0.9375rem' },
    },
  },
  radius: { sm: '0.5rem', md: '0.875rem', lg: '1.25rem', xl: '1.5rem' },
  defaultRadius: 'md',
  shadows: { xs: shadows.card, md: shadows.raised },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { size: 44, variant: 'subtle' } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm', size: 'lg', tt: 'none', px: 8 } },
    Button: { defaultProps: { size: 'md', h: 44 } },
    Checkbox: { defaultProps: { radius: 6, iconColor: 'var(--sc-on-primary)' } },
    Input: {
      vars: () => ({ wrapper: { '--input-height': '2.75rem', '--input-radius': '0.75rem' } }),
    },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
    },
    MultiSelect: SELECT_THEME,
    Select: SELECT_THEME,
  },
});
