import { PIN_LENGTH } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTypography } from '@/hooks/useTextScale';
import { fonts, spacing } from '@/theme';

const MASK_CHARACTER = '●';

/** Displays up to six digits. Input comes from elsewhere, so the system keyboard never opens here. */
export function DigitBoxes({ value, isMasked }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontSize } = useTypography('title').style;
  const label = t('digitsEntered', { length: value.length });
  useAnnouncement(label);
  const text = isMasked ? MASK_CHARACTER.repeat(value.length) : value;
  const borderColors = Array.from({ length: PIN_LENGTH }, (_, index) =>
    index === value.length ? colors.primary : colors.controlBorder,
  );
  return (
    <View accessible role="status" aria-live="polite" aria-label={label} style={styles.display}>
      <OTPTextView
        // The library reads its value only when it mounts.
        key={text}
        defaultValue={text}
        inputCount={PIN_LENGTH}
        disabled
        aria-hidden
        tabIndex={-1}
        allowFontScaling={false}
        tintColor={borderColors}
        offTintColor={borderColors}
        containerStyle={styles.boxes}
        textInputStyle={[
          styles.box,
          isMasked ? styles.masked : { fontSize },
          { color: colors.primary, backgroundColor: colors.card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { pointerEvents: 'none' },
  boxes: { justifyContent: 'center', gap: spacing.sm },
  box: {
    flexShrink: 1,
    minWidth: 0,
    width: 46,
    height: 54,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 12,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
  },
  masked: { fontSize: 15 },
});
