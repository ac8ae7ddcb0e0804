import { useNavigation } from '@react-navigation/native';
import { Icon, ItemRow, Touchable } from '@/components';

/** An ItemRow that opens its product, or calls `onPress` where one is given. */
export function ProductLink({ product, onPress, ...rowProps }) {
  const navigation = useNavigation();
  const openProduct = () => navigation.push('Product', { productId: product.id });
  return (
    <Touchable onPress={onPress ?? openProduct}>
      <ItemRow
        product={product}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        {...rowProps}
      />
    </Touchable>
  );
}
