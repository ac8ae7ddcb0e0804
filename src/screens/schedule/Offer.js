// The parts that show one product of a slot: its prices, Buy, and the area that opens it.
import { useNavigation } from '@react-navigation/native';
import { calculateUnitPrice, findSlotOffer, getSlotState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, Price, Row, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { typography } from '@/theme';

const PRICE_CHARACTER_WIDTH_EM = 0.62;

export function useOpenProduct(product) {
  const navigation = useNavigation();
  return () => navigation.navigate('Product', { productId: product.id });
}

/** Opens the product on a tap anywhere. Screen readers and keyboards use the Buy button inside. */
export function OfferArea({ product, label, ...props }) {
  return (
    <Touchable
      role="group"
      aria-label={label}
      accessible={false}
      tabIndex={-1}
      onPress={useOpenProduct(product)}
      {...props}
    />
  );
}

/** The price now and, where it will differ, the price during the upcoming `slot`. */
function OfferPrice({ slot, product, variant }) {
  const { t } = useTranslation('schedule');
  const { formatWon } = useFormat();
  const { slots, slotTime } = useSchedule();
  const isStacked = useIsStackedLayout();
  const { textScale } = useTheme();
  const currentPrice = calculateUnitPrice({ product, slots, now: slotTime });
  const onAirPrice = findSlotOffer(slot, product.id).livePrice ?? product.basePrice;
  const isOnSale = product.status === 'onSale';
  const isUpcoming = getSlotState(slot, slotTime) === 'upcoming';
  const characterWidth = typography[variant].fontSize * textScale * PRICE_CHARACTER_WIDTH_EM;
  // The other lines wrap inside this column. The buttons move below only if the price cannot fit.
  const inlineStyle = { flexGrow: 1, flexBasis: formatWon(currentPrice).length * characterWidth };
  return (
    <View style={[styles.price, !isStacked && inlineStyle]}>
      <Price variant={variant} price={currentPrice} basePrice={product.basePrice} />
      {!isOnSale && <Badge tone="warning" label={t(`common:productStatus.${product.status}`)} />}
      {isOnSale && isUpcoming && onAirPrice !== currentPrice && (
        <AppText variant="captionStrong" color="onAir">
          {t('onAirPrice', { price: formatWon(onAirPrice) })}
        </AppText>
      )}
    </View>
  );
}

/** The prices and Buy. `children` are further buttons, placed before Buy. */
export function OfferFooter({ slot, product, isProminent, tabIndex, children }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  return (
    <Row isWrapping gap={6}>
      <OfferPrice slot={slot} product={product} variant={isProminent ? 'title' : 'button'} />
      <Row gap={6} style={styles.buttons}>
        {children}
        <Button
          isCompact
          variant={isProminent ? 'primary' : 'tinted'}
          label={t('buy')}
          accessibilityHint={localizeField(product, 'name')}
          tabIndex={tabIndex}
          onPress={useOpenProduct(product)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1, alignItems: 'flex-start' },
  buttons: { marginLeft: 'auto' },
});
