// The wording of coupons and card benefits, in the current language.
import { MIN_INSTALMENT_AMOUNT } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

const NO_BREAK_SPACE = '\u00a0';

function preventLineBreaks(text) {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

export function usePromotionText() {
  const { t } = useTranslation('coupons');
  const { formatWon, formatLastValidDay } = useFormat();

  function formatConditions({ minSpend, maxAmount, validTo }) {
    return [
      minSpend > 0 ? t('terms.minSpend', { amount: formatWon(minSpend) }) : t('terms.noMinSpend'),
      maxAmount && t('terms.maxAmount', { amount: formatWon(maxAmount) }),
      t('terms.validTo', { day: formatLastValidDay(validTo) }),
    ]
      .filter(Boolean)
      .map(preventLineBreaks)
      .join(`${NO_BREAK_SPACE}· `);
  }

  function formatCouponValue({ type, value, maxDiscount }) {
    if (type === 'rate') return t('terms.rateOff', { rate: value });
    return t('terms.amountOff', { amount: formatWon(Math.min(value, maxDiscount ?? value)) });
  }

  function formatCouponConditions({ type, minSpend, maxDiscount, validTo }) {
    return formatConditions({ minSpend, maxAmount: type === 'rate' ? maxDiscount : null, validTo });
  }

  function formatInstalmentOffer({ months }) {
    return t('terms.instalments', {
      context: months.length > 1 ? 'choice' : undefined,
      otherMonths: months.slice(0, -1).join(t('terms.monthSeparator')),
      months: months[months.length - 1],
    });
  }

  return {
    formatCouponValue,
    formatCouponConditions,
    formatCardDiscountConditions: formatConditions,
    formatInstalmentOffer,
    formatInstalmentConditions: ({ validTo }) =>
      formatConditions({ minSpend: MIN_INSTALMENT_AMOUNT, validTo }),
  };
}
