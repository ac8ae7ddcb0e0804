import { StyleSheet, Text } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useTypography } from '@/hooks/useTextScale';

/** `variant` is a typography token and `color` a colour token. */
export function AppText({
  variant = 'body',
  color = 'text',
  maxScale,
  align,
  isFlexible,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const typography = useTypography(variant, maxScale);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      style={[
        styles.text,
        typography.style,
        { color: colors[color], textAlign: align },
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  flexible: { flex: 1 },
});
