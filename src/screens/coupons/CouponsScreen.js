// Every coupon that can be collected.
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, PagedList, Screen } from '@/components';
import { useCouponOffers } from '@/hooks/useCoupons';
import { CouponConditions, CouponTicket } from './CouponTicket';
import { DownloadRow } from './DownloadRow';
import { ExpiryBadge } from './ExpiryBadge';

function OfferTicket({ offer }) {
  return (
    <CouponTicket coupon={offer} badge={<ExpiryBadge validTo={offer.validTo} />}>
      <DownloadRow offer={offer}>
        <CouponConditions coupon={offer} />
      </DownloadRow>
    </CouponTicket>
  );
}

export function CouponsScreen({ navigation }) {
  const { t } = useTranslation('coupons');
  const query = useCouponOffers();
  const footer = (
    <Button
      variant="outline"
      icon="ticket-outline"
      label={t('mine.title')}
      onPress={() => navigation.navigate('MyCoupons', undefined, { pop: true })}
    />
  );
  return (
    <Screen title={t('title')} footer={footer} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <OfferTicket offer={item} />}
        ListHeaderComponent={
          query.data?.length > 0 ? (
            <AppText color="textSecondary">{t('introduction')}</AppText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="ticket-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('seeCardBenefits'),
              onPress: () => navigation.navigate('CardBenefits'),
            }}
          />
        }
      />
    </Screen>
  );
}
