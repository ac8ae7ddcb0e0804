import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useWish } from '@/hooks/useWishList';

export function WishButton({ product, style }) {
  const { t } = useTranslation('shop');
  const { localizeField } = useFormat();
  const { isWished, toggleWish } = useWish(product.id);
  return (
    <IconButton
      icon={isWished ? 'heart' : 'heart-outline'}
      color={isWished ? 'primary' : 'text'}
      label={t(isWished ? 'wishList.remove' : 'wishList.add')}
      accessibilityHint={localizeField(product, 'name')}
      style={style}
      onPress={toggleWish}
    />
  );
}
