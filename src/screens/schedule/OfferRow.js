import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText, ProductImage, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';
import { OfferArea, OfferFooter } from './Offer';

// Below this width, a price and two buttons do not fit beside the photo.
const MIN_WIDE_LAYOUT_WIDTH = 350;
const SMALL_IMAGE_SIZE = 64;
const MAX_IMAGE_SIZE = 100;
// The margins and the details, beside which the photo takes what is left.
const RESERVED_WIDTH = 288;

/** One product of a slot. `header` goes above its name, and `children` are buttons beside Buy. */
export function OfferRow({ slot, product, isCompact, label, header, children }) {
  const { localizeField } = useFormat();
  const { width } = useSafeAreaFrame();
  const { textScale } = useTheme();
  const isNarrow = width / textScale < MIN_WIDE_LAYOUT_WIDTH;
  const imageSize =
    isNarrow || isCompact ? SMALL_IMAGE_SIZE : Math.min(MAX_IMAGE_SIZE, width - RESERVED_WIDTH);
  const name = localizeField(product, 'name');
  const footer = (
    <OfferFooter slot={slot} product={product}>
      {children}
    </OfferFooter>
  );
  return (
    <OfferArea product={product} label={label ?? name} style={styles.area}>
      <Row gap={spacing.md}>
        <ProductImage uri={product.images[0]} size={imageSize} />
        <View style={styles.details}>
          {header}
          <AppText variant="bodyStrong">{name}</AppText>
          {!isNarrow && footer}
        </View>
      </Row>
      {isNarrow && footer}
    </OfferArea>
  );
}

const styles = StyleSheet.create({
  area: { gap: spacing.sm, padding: spacing.md },
  details: { flex: 1, gap: spacing.xs },
});
