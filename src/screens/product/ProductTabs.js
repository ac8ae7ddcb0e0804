// Details, reviews and inquiries.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, TabBar } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useProductRating } from '@/hooks/useProductRating';
import { ProductInquiries } from '../feedback/ProductInquiries';
import { ProductReviews } from '../feedback/ProductReviews';

const TAB_NAMES = ['details', 'reviews', 'inquiries'];

export function ProductTabs({ product }) {
  const { t } = useTranslation('product');
  const { localizeField } = useFormat();
  const rating = useProductRating(product.id);
  const [selectedName, setSelectedName] = useState('details');

  const tabs = TAB_NAMES.map((name) => {
    const countText = name === 'reviews' && rating ? ` ${rating.count}` : '';
    return { value: name, label: t(`tabs.${name}`) + countText };
  });

  return (
    <>
      <TabBar options={tabs} value={selectedName} onChange={setSelectedName} />
      {selectedName === 'details' && (
        <>
          <AppText>{localizeField(product, 'description')}</AppText>
          <AppText variant="caption" color="textSecondary" selectable>
            {t('code', { code: product.code })}
          </AppText>
        </>
      )}
      {selectedName === 'reviews' && <ProductReviews productId={product.id} />}
      {selectedName === 'inquiries' && <ProductInquiries productId={product.id} />}
    </>
  );
}
