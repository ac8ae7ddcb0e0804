import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, IconButton, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { ShareButton } from '../schedule/ShareButton';
import { WishButton } from '../shop/WishButton';

/** Floats over the photo, and turns solid once text would scroll beneath it. */
export function ProductToolbar({ product, isSolid }) {
  const { t } = useTranslation('cart');
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      isSpread
      style={[
        styles.toolbar,
        { paddingTop: top + spacing.md },
        isSolid && { backgroundColor: colors.background },
      ]}
    >
      <BackButton />
      <Row>
        <ShareButton path={`products/${product.id}`} title={localizeField(product, 'name')} />
        <WishButton product={product} />
        <IconButton
          icon="cart-outline"
          label={t('common:tabs.Cart')}
          onPress={() => openTab('Cart')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
