import { PIN_LENGTH } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, DigitBoxes, Icon } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { sizes, spacing } from '@/theme';
import { Keypad } from './Keypad';

const MIN_WINDOW_HEIGHT_FOR_ICON = 720;

/**
 * Six boxes over the keypad. The sixth digit calls `onComplete` and clears the entry, so the PIN
 * stays in no state. `renderStatus(digits)` fills the space between the two.
 */
export function PinPad({ title, subtitle, isPending, disabled, renderStatus, onComplete }) {
  const { t } = useTranslation('payment');
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [digits, setDigits] = useState('');

  function appendDigit(digit) {
    const nextDigits = digits + digit;
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) onComplete(nextDigits);
  }

  return (
    <View style={styles.pad}>
      <View style={[styles.centered, styles.heading]}>
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
          <Icon name="shield-checkmark" size={42} color="primary" />
        )}
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary" align="center">
            {subtitle}
          </AppText>
        )}
      </View>
      <DigitBoxes value={isPending ? '0'.repeat(PIN_LENGTH) : digits} isMasked />
      <View style={[styles.centered, styles.status]}>
        {isPending ? (
          <ActivityIndicator color={colors.primary} aria-label={t('pin.checking')} />
        ) : (
          renderStatus(digits)
        )}
      </View>
      <Keypad
        disabled={disabled || isPending}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        onClear={() => setDigits('')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  heading: { marginBottom: spacing.sm },
  title: { marginHorizontal: sizes.touchTarget },
  status: { minHeight: 40 },
});
