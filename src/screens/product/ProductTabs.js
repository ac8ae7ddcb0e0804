// Details, reviews and inquiries.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useProductRating } from '@/hooks/useProductRating';
import { sizes } from '@/theme';
import { ProductInquiries } from '../feedback/ProductInquiries';
import { ProductReviews } from '../feedback/ProductReviews';

const TAB_NAMES = ['details', 'reviews', 'inquiries'];

export function ProductTabs({ product }) {
  const { t } = useTranslation('product');
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const rating = useProductRating(product.id);
  const [selectedName, setSelectedName] = useState('details');

  function renderTab(name) {
    const isSelected = name === selectedName;
    const countText = name === 'reviews' && rating ? ` ${rating.count}` : '';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        style={[styles.tab, { borderBottomColor: isSelected ? colors.primary : colors.border }]}
        onPress={() => setSelectedName(name)}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'primary' : 'textSecondary'}
          align="center"
        >
          {t(`tabs.${name}`) + countText}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(renderTab)}
      </View>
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

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.mainButton,
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
