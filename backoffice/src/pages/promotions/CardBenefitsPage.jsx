import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCalendarNumberOutline, IoCardOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import { HeaderButton, Page, Section } from '../../components/index.js';
import { CardDiscountPanel, InstalmentOfferPanel } from './CardBenefitPanels.jsx';
import { DiscountCell, PromotionTable } from './PromotionTable.jsx';

export function CardBenefitsPage() {
  const { t } = useTranslation('promotions');
  const { formatWon } = useFormat();
  const [editedDiscount, setEditedDiscount] = useState(null);
  const [editedOffer, setEditedOffer] = useState(null);

  const discountColumns = [
    {
      header: t('discount'),
      renderCell: ({ rate, maxAmount, minSpend }) => (
        <DiscountCell minSpend={minSpend}>
          {t('cappedRate', { rate, amount: formatWon(maxAmount) })}
        </DiscountCell>
      ),
    },
    {
      header: t('fields.products'),
      renderCell: ({ productIds }) =>
        productIds.length > 0 ? t('productCount', { count: productIds.length }) : t('allProducts'),
    },
  ];
  const offerColumns = [
    {
      header: t('fields.months'),
      renderCell: ({ months }) => t('months', { months: months.join(', ') }),
    },
  ];
  const actions = (
    <>
      <HeaderButton icon={IoAdd} onClick={() => setEditedOffer({})}>
        {t('instalmentOffers.new')}
      </HeaderButton>
      <HeaderButton icon={IoAdd} isPrimary onClick={() => setEditedDiscount({})}>
        {t('cardDiscounts.new')}
      </HeaderButton>
    </>
  );
  return (
    <Page
      title={t('shell:pages.cardBenefits')}
      subtitle={t('cardDiscounts.subtitle')}
      actions={actions}
    >
      <Section title={t('cardDiscounts.title')}>
        <PromotionTable
          collection="cardDiscounts"
          icon={IoCardOutline}
          columns={discountColumns}
          onEdit={setEditedDiscount}
        />
      </Section>
      <Section title={t('instalmentOffers.title')}>
        <PromotionTable
          collection="instalmentOffers"
          icon={IoCalendarNumberOutline}
          columns={offerColumns}
          onEdit={setEditedOffer}
        />
      </Section>
      {editedDiscount && (
        <CardDiscountPanel cardDiscount={editedDiscount} onClose={() => setEditedDiscount(null)} />
      )}
      {editedOffer && (
        <InstalmentOfferPanel offer={editedOffer} onClose={() => setEditedOffer(null)} />
      )}
    </Page>
  );
}
