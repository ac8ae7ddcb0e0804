import { MAX_LINE_QUANTITY } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { radius } from '@/theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';

export function Stepper({ quantity, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="group"
      aria-label={t('quantity')}
      style={[styles.stepper, { backgroundColor: colors.background }]}
    >
      <IconButton
        icon="remove"
        background="transparent"
        label={t('decreaseQuantity')}
        disabled={quantity <= 1}
        onPress={() => onChange(quantity - 1)}
      />
      <AppText variant="button" align="center" aria-live="polite" style={styles.quantity}>
        {quantity}
      </AppText>
      <IconButton
        icon="add"
        background="transparent"
        label={t('increaseQuantity')}
        disabled={quantity >= MAX_LINE_QUANTITY}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.button },
  quantity: { minWidth: 24 },
});
