// Gift, Add to cart and Buy now. With no option chosen yet, each asks for one and then continues.
import { useNavigation } from '@react-navigation/native';
import { encodeLines } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, OptionSheet, Row, TapGuard } from '@/components';
import { useCartActions } from '@/hooks/useCart';
import { spacing } from '@/theme';
import { useOptionFormatter } from './ProductOptions';

export function ProductActions({ line, onOptionChange }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const formatOption = useOptionFormatter();
  const { addLines } = useCartActions();
  const [pendingActionName, setPendingActionName] = useState(null);
  const [additionCount, setAdditionCount] = useState(0);
  const { product } = line;

  function addToCart(lines) {
    setAdditionCount(additionCount + 1);
    addLines(lines);
  }

  const actions = {
    gift: (lines) => navigation.navigate('Checkout', { lines: encodeLines(lines), mode: 'gift' }),
    addToCart,
    buyNow: (lines) => navigation.navigate('Checkout', { lines: encodeLines(lines) }),
  };

  function startAction(actionName) {
    if (line.isAvailable) actions[actionName]([line]);
    else setPendingActionName(actionName);
  }

  function continueWithOption(optionId) {
    onOptionChange(optionId);
    actions[pendingActionName]([{ ...line, optionId }]);
  }

  if (product.status !== 'onSale')
    return <Button label={t(`common:productStatus.${product.status}`)} disabled />;
  return (
    <TapGuard resetKey={additionCount}>
      <Row isWrapping>
        <Button
          variant="outline"
          icon="gift-outline"
          label={t('gift')}
          style={styles.secondary}
          onPress={() => startAction('gift')}
        />
        <Button
          variant="tinted"
          label={t('addToCart')}
          style={styles.secondary}
          onPress={() => startAction('addToCart')}
        />
        <Button label={t('buyNow')} style={styles.primary} onPress={() => startAction('buyNow')} />
        {pendingActionName && (
          <OptionSheet
            title={t('chooseOption')}
            options={product.options.map((option) => ({
              value: option.id,
              title: formatOption(option),
              disabled: option.isSoldOut,
            }))}
            onChange={continueWithOption}
            onClose={() => setPendingActionName(null)}
          />
        )}
      </Row>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, paddingHorizontal: spacing.sm },
  primary: { flexGrow: 5, paddingHorizontal: spacing.sm },
});
