import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { useTypography } from '@/hooks/useTextScale';
import { radius, sizes, spacing } from '@/theme';
import { AppText } from '../text/AppText';

const MULTILINE_HEIGHT = 120;

export function TextField({ label, hint, errorText, onBlur, ...inputProps }) {
  const { colors, textScale } = useTheme();
  const { style, maxFontSizeMultiplier } = useTypography('body');
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.controlBorder;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={errorText ?? hint}
        // iOS brings a multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * textScale }],
          {
            fontFamily: style.fontFamily,
            fontSize: style.fontSize,
            color: colors.text,
            backgroundColor: colors.card,
            outlineColor: colors.primary,
            borderColor: errorText ? colors.error : idleBorderColor,
          },
        ]}
        {...inputProps}
      />
      {Boolean(errorText) && (
        <AppText role="alert" variant="caption" color="error">
          {errorText}
        </AppText>
      )}
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  multiline: { textAlignVertical: 'top' },
});
