import { listSlotOffers } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProductImage, Row, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { radius, sizes, spacing } from '@/theme';
import { OfferRow } from './OfferRow';

const MAX_THUMBNAIL_COUNT = 3;

/** The products of `slot` other than `productId`, folded under one button. */
export function Companions({ slot, productId, isExpanded, onToggle }) {
  const { t } = useTranslation('schedule');
  const { colors } = useTheme();
  const { productsById } = useSchedule();
  const products = listSlotOffers(slot)
    .filter((offer) => offer.productId !== productId)
    .map((offer) => productsById.get(offer.productId));
  if (products.length === 0) return null;

  return (
    <View style={[styles.section, { borderTopColor: colors.border }]}>
      <Touchable aria-expanded={isExpanded} style={styles.toggle} onPress={onToggle}>
        <Row gap={spacing.xs}>
          {products.slice(0, MAX_THUMBNAIL_COUNT).map((product) => (
            <ProductImage key={product.id} uri={product.images[0]} style={styles.thumbnail} />
          ))}
        </Row>
        <AppText variant="captionStrong" color="textSecondary" isFlexible>
          {t('companions', { count: products.length })}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        products.map((product) => (
          <OfferRow key={product.id} slot={slot} product={product} isCompact />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderTopWidth: 1 },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  thumbnail: { width: 26, height: 26, borderRadius: radius.chip },
});
