// A loaded product: its photos, price, options, benefits and purchase actions.
import { buildQuoteLine } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice, Screen } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useAddresses } from '@/hooks/useAddresses';
import { useRecordView } from '@/hooks/useRecordView';
import { radius, spacing } from '@/theme';
import { ProductCoupons } from '../coupons/ProductCoupons';
import { SimilarProducts } from '../recommendations/SimilarProducts';
import { ProductAirings } from '../schedule/ProductAirings';
import { CardDiscountList } from './CardDiscountList';
import { ProductActions } from './ProductActions';
import { ProductGallery } from './ProductGallery';
import { ProductHeadline } from './ProductHeadline';
import { ProductOptions } from './ProductOptions';
import { ProductTabs } from './ProductTabs';
import { ProductToolbar } from './ProductToolbar';
import { YourPriceCard } from './YourPriceCard';

const SOLID_TOOLBAR_SCROLL_OFFSET = 200;

export function ProductDetail({ product }) {
  const { t } = useTranslation('product');
  const { colors } = useTheme();
  const { slots, slotTime } = useSchedule();
  const [chosenOptionId, setChosenOptionId] = useState(null);
  const [quantity, setQuantity] = useState(1);
  const [isToolbarSolid, setIsToolbarSolid] = useState(false);
  useRecordView(product.id);
  // Loaded ahead, so that Checkout opens without waiting.
  useAddresses();

  const optionId = product.options.length === 1 ? product.options[0].id : chosenOptionId;
  const line = buildQuoteLine({
    line: { productId: product.id, optionId, quantity },
    product,
    slots,
    now: slotTime,
  });
  const isOnSale = product.status === 'onSale';

  return (
    <Screen
      header={null}
      isScrollable={false}
      footer={<ProductActions line={line} onOptionChange={setChosenOptionId} />}
    >
      <ProductToolbar product={product} isSolid={isToolbarSolid} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsToolbarSolid(nativeEvent.contentOffset.y > SOLID_TOOLBAR_SCROLL_OFFSET)
        }
      >
        <ProductGallery images={product.images} />
        <View style={[styles.body, { backgroundColor: colors.background }]}>
          <ProductHeadline line={line} />
          {isOnSale ? (
            <>
              <YourPriceCard line={line} />
              <ProductCoupons subtotal={line.unitPrice * quantity} />
              <ProductOptions
                line={line}
                onOptionChange={setChosenOptionId}
                onQuantityChange={setQuantity}
              />
              <CardDiscountList line={line} />
            </>
          ) : (
            <>
              <Notice tone="warning" message={t(`unavailable.${product.status}`)} />
              <SimilarProducts product={product} />
            </>
          )}
          <ProductAirings productId={product.id} />
          <ProductTabs product={product} />
          {isOnSale && <SimilarProducts product={product} />}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
