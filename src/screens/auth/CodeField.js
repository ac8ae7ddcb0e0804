// Six boxes under one invisible input, so that paste and one-time-code autofill fill them all.
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { DigitBoxes } from '@/components';
import { useTheme } from '@/context/ThemeContext';

export function CodeField({ value, onChange }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  return (
    <View>
      <DigitBoxes value={value} />
      {/* No maxLength: it would cut a pasted message short of its digits. */}
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS delivers no touch to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
