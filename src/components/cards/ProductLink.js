import { useNavigation } from '@react-navigation/native';
import { Touchable } from '../buttons/Touchable';
import { ItemRow } from './ItemRow';

/** An ItemRow that opens its product, or calls `onPress` where one is given. */
export function ProductLink({ product, onPress, ...rowProps }) {
  const navigation = useNavigation();
  const openProduct = () => navigation.push('Product', { productId: product.id });
  return (
    <Touchable onPress={onPress ?? openProduct}>
      <ItemRow product={product} hasChevron {...rowProps} />
    </Touchable>
  );
}
