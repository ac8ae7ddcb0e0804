import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, Stepper, Touchable } from '@/components';
import { useCartActions } from '@/hooks/useCart';
import { useFormat } from '@/hooks/useFormat';
import { QuoteLineRow } from '../checkout/QuoteLineRow';
import { Checkbox } from './Checkbox';

/** `item` is the stored cart item, and `line` the same with its product and price. */
export function CartLineCard({ item, line, isSelected, onToggle }) {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const { removeItem, setQuantity } = useCartActions();
  const name = useFormat().localizeField(line.product, 'name');
  return (
    <Card role="group" aria-label={name}>
      <Touchable onPress={() => navigation.navigate('Product', { productId: line.productId })}>
        <QuoteLineRow line={line} />
      </Touchable>
      <Row isSpread>
        <Checkbox
          label={t('select', { name })}
          isChecked={isSelected}
          disabled={!line.isAvailable}
          onPress={onToggle}
        />
        <Row>
          {line.isAvailable && (
            <Stepper
              quantity={item.quantity}
              onChange={(quantity) => setQuantity(item, quantity)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t('remove', { name })}
            onPress={() => removeItem(item)}
          />
        </Row>
      </Row>
    </Card>
  );
}
