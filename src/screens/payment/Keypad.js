// The shuffled keypad. Its layout is fixed for as long as it is mounted.
import { getRandomBytes } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { radius, spacing } from '@/theme';

const DIGITS = [...'0123456789'];

function shuffleDigits() {
  const sortKeys = new Uint32Array(
    getRandomBytes(DIGITS.length * Uint32Array.BYTES_PER_ELEMENT).buffer,
  );
  return [...DIGITS].sort((first, second) => sortKeys[first] - sortKeys[second]);
}

export function Keypad({ disabled, onDigit, onDelete, onClear }) {
  const { t } = useTranslation('payment');
  const { colors } = useTheme();
  const [digits] = useState(shuffleDigits);

  function handleDigitPress(digit) {
    selectionAsync();
    onDigit(digit);
  }

  const digitKeys = digits.map((digit) => (
    <Touchable
      key={digit}
      disabled={disabled}
      style={[styles.key, { backgroundColor: colors.background }]}
      onPress={() => handleDigitPress(digit)}
    >
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  ));

  return (
    <View role="group" aria-label={t('pin.keypad')} style={styles.keypad}>
      {digitKeys.slice(0, -1)}
      <Touchable disabled={disabled} style={styles.key} onPress={onClear}>
        <AppText variant="bodyStrong" color="textSecondary">
          {t('common:clear')}
        </AppText>
      </Touchable>
      {digitKeys.slice(-1)}
      <Touchable
        aria-label={t('pin.deleteDigit')}
        disabled={disabled}
        style={styles.key}
        onPress={onDelete}
      >
        <Icon name="backspace-outline" size={26} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
