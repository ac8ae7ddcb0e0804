import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Badge, Button, EmptyState, PagedList, PillBar, Screen } from '@/components';
import { useUserCoupons } from '@/hooks/useCoupons';
import { openTab } from '@/navigation/navigationRef';
import { USER_COUPON_STATES } from '@/services/coupons';
import { CouponConditions, CouponTicket } from './CouponTicket';
import { ExpiryBadge } from './ExpiryBadge';

function UserCouponTicket({ coupon, state }) {
  const { t } = useTranslation('coupons');
  const navigation = useNavigation();
  const isOwned = state === 'owned';
  const action = {
    owned: { label: t('mine.shop'), onPress: () => openTab('Shop') },
    used: {
      label: t('mine.viewOrder'),
      onPress: () => navigation.navigate('OrderDetail', { orderId: coupon.usedOrderId }),
    },
  }[state];
  const badge = isOwned ? (
    <ExpiryBadge validTo={coupon.validTo} />
  ) : (
    <Badge label={t(`mine.states.${state}`)} />
  );
  return (
    <CouponTicket coupon={coupon} badge={badge} isInactive={!isOwned}>
      <ActionRow action={action && <Button variant="tinted" isCompact {...action} />}>
        <CouponConditions coupon={coupon} />
      </ActionRow>
    </CouponTicket>
  );
}

function UserCouponList({ state }) {
  const { t } = useTranslation('coupons');
  return (
    <PagedList
      query={useUserCoupons(state)}
      renderItem={({ item }) => <UserCouponTicket coupon={item} state={state} />}
      emptyState={
        <EmptyState
          icon="ticket-outline"
          title={t(`mine.emptyTitles.${state}`)}
          message={t('introduction')}
        />
      }
    />
  );
}

export function MyCouponsScreen({ navigation }) {
  const { t } = useTranslation('coupons');
  const [state, setState] = useState('owned');
  const footer = (
    <Button
      label={t('mine.collect')}
      onPress={() => navigation.navigate('Coupons', undefined, { pop: true })}
    />
  );
  return (
    <Screen title={t('mine.title')} footer={footer} isScrollable={false}>
      <PillBar
        label={t('mine.filter')}
        options={USER_COUPON_STATES.map((value) => ({ value, label: t(`mine.states.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <UserCouponList key={state} state={state} />
    </Screen>
  );
}
