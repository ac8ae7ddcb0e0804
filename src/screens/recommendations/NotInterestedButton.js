import { addHiddenProduct, removeHiddenProduct } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useBrowsingHistory } from '@/hooks/useBrowsingHistory';
import { useFormat } from '@/hooks/useFormat';
import { showToast } from '@/services/toast';
import { radius, sizes } from '@/theme';

/** Hides a product from the shopper's lists, and offers Undo. */
export function NotInterestedButton({ product }) {
  const { t } = useTranslation('recommendations');
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const { updateHistory } = useBrowsingHistory();

  const undoHiding = useAction(() =>
    updateHistory((history) => removeHiddenProduct(history, product.id)),
  );
  const hideProduct = useAction(async () => {
    await updateHistory((history) => addHiddenProduct(history, product.id));
    showToast(t('hidden.done'), { action: { label: t('common:undo'), onPress: undoHiding.run } });
  });

  return (
    <Touchable
      aria-label={t('hidden.action', { name: localizeField(product, 'name') })}
      style={styles.target}
      onPress={hideProduct.run}
    >
      <View style={[styles.circle, { backgroundColor: colors.card }]}>
        <Icon name="eye-off-outline" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 7, borderRadius: radius.round },
});
