import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, Card, ListRow, ProductLink, Row } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { usePagedProducts } from '@/hooks/usePagedProducts';
import { usePromotionText } from '@/hooks/usePromotionText';
import { radius, sizes, spacing } from '@/theme';

const COVERED_PAGE_SIZE = 4;

function CoveredProducts({ productIds }) {
  const { t } = useTranslation('coupons');
  const { colors } = useTheme();
  const query = usePagedProducts(productIds, COVERED_PAGE_SIZE);
  const products = query.data?.filter((product) => product.status !== 'ended');
  return (
    <View style={[styles.products, { backgroundColor: colors.background }]}>
      <AppText variant="captionStrong" color="textSecondary">
        {t('cards.selectedProducts')}
      </AppText>
      {products?.map((product) => (
        <ProductLink key={product.id} product={product} imageSize={sizes.touchTarget} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          isCompact
          label={t('cards.moreProducts')}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

/** One group of groupCardBenefits. */
export function IssuerBenefits({ issuer, isOwn, cardDiscounts, instalmentOffers }) {
  const { t } = useTranslation('coupons');
  const { formatIssuer } = useFormat();
  const promotionText = usePromotionText();
  return (
    <Card isList role="group" aria-label={formatIssuer(issuer)}>
      <Row isSpread isWrapping style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="section">
          {formatIssuer(issuer)}
        </AppText>
        {isOwn && <Badge tone="success" label={t('cards.own')} />}
      </Row>
      {cardDiscounts.map((discount) => (
        <Fragment key={discount.id}>
          <ListRow
            icon="pricetag"
            title={t('cards.discount', { rate: discount.rate })}
            subtitle={promotionText.formatCardDiscountConditions(discount)}
          />
          {discount.productIds?.length > 0 && <CoveredProducts productIds={discount.productIds} />}
        </Fragment>
      ))}
      {instalmentOffers.map((offer) => (
        <ListRow
          key={offer.id}
          icon="calendar"
          tone="success"
          title={promotionText.formatInstalmentOffer(offer)}
          subtitle={promotionText.formatInstalmentConditions(offer)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  products: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
  },
});
