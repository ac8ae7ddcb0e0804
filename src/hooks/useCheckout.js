// The shopper's choices at checkout, and the price and payment request that follow from them.
import { quoteOrder } from '@showcart/domain';
import { useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { useSelection } from './useSelection';

export function buildPayRequest({ lines, mode, quote, recipient, lastOrderId }) {
  const { name, phone, address, message = '', deliveryNote = '' } = recipient;
  return {
    lines: lines.map(({ productId, optionId, quantity }) => ({ productId, optionId, quantity })),
    isFromCart: mode === 'cart',
    isGift: mode === 'gift',
    recipient: { name, phone, address, message },
    deliveryNote,
    paymentMethodId: quote.paymentMethod.id,
    instalmentMonths: quote.instalmentMonths,
    couponId: quote.coupon?.id ?? null,
    pointsUsed: quote.breakdown.pointsUsed,
    expectedTotal: quote.breakdown.total,
    lastOrderId,
  };
}

/** `mode` is "cart", "gift" or undefined for Buy now. `quote` is null for an oversized order. */
export function useCheckout({ lines, benefits, addresses, mode }) {
  const { user } = useSession();
  const [choices, setChoices] = useState({});
  const [giftRecipient, setGiftRecipient] = useState(null);
  const addressSelection = useSelection(addresses);
  const cardSelection = useSelection(benefits.paymentMethods);

  const findAddress = (addressId) => addresses.find((entry) => entry.id === addressId);
  const addressEntry =
    findAddress(addressSelection.selectedId) ??
    findAddress(user.defaultAddressId) ??
    addresses[0] ??
    null;
  const paymentMethodId = cardSelection.selectedId;

  return {
    mode,
    lines,
    addresses,
    recipient: mode === 'gift' ? giftRecipient : addressEntry,
    quote: quoteOrder({ ...benefits, lines, choices: { ...choices, paymentMethodId } }),
    pointsBalance: benefits.pointsBalance,
    lastOrderId: user.lastOrderId ?? null,
    addressSelection,
    cardSelection,
    setGiftRecipient,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
