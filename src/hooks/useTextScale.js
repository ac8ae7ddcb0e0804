// Text sizing under the app's setting and the device's.
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { MAX_TEXT_SCALE, TEXT_SCALES, typography } from '@/theme';

const MIN_ROW_LAYOUT_WIDTH = 300;

/**
 * The `style` and `maxFontSizeMultiplier` of a Text or TextInput in typography `variant`. The style
 * holds the app's setting, and the system multiplies it by the device's.
 */
export function useTypography(variant, maxScale = typography[variant].maxScale ?? MAX_TEXT_SCALE) {
  const { settings } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const scale = Math.min(TEXT_SCALES[settings.textSize], maxScale);
  return {
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier: maxScale / scale,
  };
}

/** True where the text is so large for the screen that side-by-side content should stack. */
export function useIsStackedLayout() {
  const { textScale } = useTheme();
  return useSafeAreaFrame().width / textScale < MIN_ROW_LAYOUT_WIDTH;
}
