// Text sizing under the app's setting and the device's.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '@/context/ThemeContext';
import { MAX_TEXT_SCALE, typography } from '@/theme';

const MIN_ROW_LAYOUT_WIDTH = 300;

/** The `style` and `maxFontSizeMultiplier` of a Text or TextInput in typography `variant`. */
export function useTypography(variant) {
  const { textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight, maxScale = MAX_TEXT_SCALE } = typography[variant];
  const scale = Math.min(textScale, maxScale);
  return {
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier: maxScale / scale,
  };
}

/** True where the text is so large for the screen that side-by-side content should stack. */
export function useIsStackedLayout() {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { width } = useSafeAreaFrame();
  return width / Math.min(textScale * fontScale, MAX_TEXT_SCALE) < MIN_ROW_LAYOUT_WIDTH;
}
