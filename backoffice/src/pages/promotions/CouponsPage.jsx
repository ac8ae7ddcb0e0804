import { Progress, Stack } from '@mantine/core';
import { formatNumber } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTicketOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import { HeaderButton, Page, Section } from '../../components/index.js';
import { CouponPanel } from './CouponPanel.jsx';
import { DiscountCell, PromotionTable } from './PromotionTable.jsx';

function renderDownloads({ issuedCount, totalQuantity }) {
  return (
    <Stack gap={4} maw={140}>
      {`${formatNumber(issuedCount)} / ${formatNumber(totalQuantity)}`}
      <Progress.Root size="sm">
        <Progress.Section value={(issuedCount / totalQuantity) * 100} withAria={false} />
      </Progress.Root>
    </Stack>
  );
}

export function CouponsPage() {
  const { t } = useTranslation('promotions');
  const { formatWon } = useFormat();
  const [editedCoupon, setEditedCoupon] = useState(null);

  function formatDiscount({ type, value, maxDiscount }) {
    if (type === 'amount') return formatWon(Math.min(value, maxDiscount ?? value));
    return maxDiscount
      ? t('cappedRate', { rate: value, amount: formatWon(maxDiscount) })
      : `${value}%`;
  }

  const columns = [
    {
      header: t('discount'),
      renderCell: (coupon) => (
        <DiscountCell minSpend={coupon.minSpend}>{formatDiscount(coupon)}</DiscountCell>
      ),
    },
    { header: t('coupons.downloaded'), isNoWrap: true, renderCell: renderDownloads },
  ];
  const newButton = (
    <HeaderButton icon={IoAdd} isPrimary onClick={() => setEditedCoupon({})}>
      {t('coupons.new')}
    </HeaderButton>
  );
  return (
    <Page title={t('shell:pages.coupons')} subtitle={t('coupons.subtitle')} actions={newButton}>
      <Section>
        <PromotionTable
          collection="coupons"
          icon={IoTicketOutline}
          columns={columns}
          onEdit={setEditedCoupon}
        />
      </Section>
      {editedCoupon && <CouponPanel coupon={editedCoupon} onClose={() => setEditedCoupon(null)} />}
    </Page>
  );
}
