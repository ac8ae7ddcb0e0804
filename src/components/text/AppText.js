import { StyleSheet, Text } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useTypography } from '@/hooks/useTextScale';

/** `variant` is a typography token and `color` a colour token. */
export function AppText({ variant = 'body', color = 'text', align, isFlexible, style, ...props }) {
  const { colors } = useTheme();
  const typography = useTypography(variant);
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
  text: { flexShrink: 1 },
  flexible: { flex: 1 },
});
