import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { sizes, spacing } from '@/theme';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { ProductImage } from './ProductImage';

/** A product's photo and name. `details` are joined on one line, after the option's label. */
export function ItemRow({
  product,
  nameSuffix,
  option,
  details = [],
  imageSize = 68,
  hasChevron,
  children,
}) {
  const { localizeField } = useFormat();
  const isStacked = useIsStackedLayout();
  const name = localizeField(product, 'name');
  const detailText = [option && localizeField(option, 'label'), ...details]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap={spacing.md}>
      <ProductImage uri={product.images[0]} size={isStacked ? sizes.touchTarget : imageSize} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{nameSuffix ? `${name} ${nameSuffix}` : name}</AppText>
        {detailText !== '' && (
          <AppText variant="caption" color="textSecondary">
            {detailText}
          </AppText>
        )}
        {children}
      </View>
      {hasChevron && !isStacked && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
