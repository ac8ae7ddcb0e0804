import { useNavigation } from '@react-navigation/native';
import { Divider, Icon, ItemRow, Touchable } from '@/components';

/** The head of a post's card, where the screen does not already show the product. */
export function ProductLink({ product }) {
  const navigation = useNavigation();
  return (
    <>
      <Touchable onPress={() => navigation.push('Product', { productId: product.id })}>
        <ItemRow
          product={product}
          imageSize={48}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        />
      </Touchable>
      <Divider />
    </>
  );
}
