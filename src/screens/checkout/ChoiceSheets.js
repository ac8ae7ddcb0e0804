// The checkout's single-choice sheets.
import { useNavigation } from '@react-navigation/native';
import { formatPostalAddress, MAX_ADDRESS_COUNT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { usePromotionText } from '@/hooks/usePromotionText';
import { describeInstalments } from './OrderChoices';

export function AddressSheet({ checkout: { addresses, recipient, addressSelection }, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const options = addresses.map((entry) => ({
    value: entry.id,
    title: `${entry.name} · ${entry.label}`,
    subtitle: formatPostalAddress(entry.address),
  }));

  function addAddress() {
    addressSelection.selectNextAdded();
    navigation.navigate('AddressEdit');
  }

  return (
    <OptionSheet
      title={t('address.choose')}
      options={options}
      value={recipient.id}
      onChange={addressSelection.selectId}
      onClose={onClose}
    >
      <Button
        variant="neutral"
        label={t('address.editWithNote')}
        onPress={() => navigation.navigate('AddressEdit', { addressId: recipient.id })}
      />
      {addresses.length < MAX_ADDRESS_COUNT && (
        <Button variant="tinted" icon="add" label={t('address.add')} onPress={addAddress} />
      )}
    </OptionSheet>
  );
}

export function CouponSheet({ checkout: { quote, updateChoices }, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatWon, localizeField } = useFormat();
  const { formatCouponValue } = usePromotionText();
  const options = quote.couponOffers.map(({ coupon, refusal, amount }) => ({
    value: coupon.id,
    title: `${formatCouponValue(coupon)} · ${localizeField(coupon, 'title')}`,
    subtitle: refusal
      ? t('coupon.needsMinSpend', { amount: formatWon(coupon.minSpend) })
      : t('saves', { amount: formatWon(amount) }),
    disabled: refusal !== null,
  }));
  return (
    <OptionSheet
      title={t('coupon.choose')}
      options={[...options, { value: null, title: t('coupon.none') }]}
      value={quote.coupon?.id ?? null}
      onChange={(couponId) => updateChoices({ couponId })}
      onClose={onClose}
    >
      <Button
        variant="tinted"
        label={t('coupon.collect')}
        onPress={() => navigation.navigate('Coupons')}
      />
    </OptionSheet>
  );
}

export function CardSheet({ checkout: { quote, cardSelection }, onClose }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { formatCard, formatWon } = useFormat();
  const options = quote.cardOffers.map(({ paymentMethod, amount }) => ({
    value: paymentMethod.id,
    title: formatCard(paymentMethod),
    subtitle: amount > 0 ? t('saves', { amount: formatWon(amount) }) : null,
  }));

  function addCard() {
    cardSelection.selectNextAdded();
    navigation.navigate('AddCard');
  }

  return (
    <OptionSheet
      title={t('card.choose')}
      options={options}
      value={quote.paymentMethod.id}
      onChange={cardSelection.selectId}
      onClose={onClose}
    >
      <Button variant="tinted" icon="add" label={t('payment:card.add')} onPress={addCard} />
    </OptionSheet>
  );
}

export function InstalmentSheet({ checkout: { quote, updateChoices }, onClose }) {
  const { t } = useTranslation('checkout');
  const { formatWon } = useFormat();
  const options = [0, ...quote.instalmentOptions].map((months) => ({
    value: months,
    title: describeInstalments(t, months),
    subtitle:
      months > 0
        ? t('instalments.perMonth', {
            amount: formatWon(Math.ceil(quote.breakdown.total / months)),
          })
        : null,
  }));
  return (
    <OptionSheet
      title={t('instalments.choose')}
      options={options}
      value={quote.instalmentMonths}
      onChange={(instalmentMonths) => updateChoices({ instalmentMonths })}
      onClose={onClose}
    />
  );
}
