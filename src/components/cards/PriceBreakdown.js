import { APP_DISCOUNT_PERCENT, formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Divider } from '../layout/Divider';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { AmountRow } from './AmountRow';
import { Card } from './Card';

const DEDUCTION_FIELDS = ['appDiscount', 'couponDiscount', 'cardDiscount', 'pointsUsed'];

/** `breakdown` is a result of priceOrder, or an order. */
export function PriceBreakdown({ breakdown, hasPointsNote = true }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  return (
    <Card>
      <AmountRow label={t('price.subtotal')} amount={breakdown.subtotal} />
      {DEDUCTION_FIELDS.filter((field) => breakdown[field] > 0).map((field) => (
        <AmountRow
          key={field}
          label={t(`price.${field}`, { percent: APP_DISCOUNT_PERCENT })}
          amount={-breakdown[field]}
        />
      ))}
      <Divider />
      <Row isSpread isWrapping role="group" aria-label={t('price.total')}>
        <AppText variant="section">{t('price.total')}</AppText>
        <AppText variant="amount">{formatWon(breakdown.total)}</AppText>
      </Row>
      {hasPointsNote && breakdown.pointsEarned > 0 && (
        <AppText variant="captionStrong" color="success" align="right">
          {t('price.pointsEarned', { points: formatNumber(breakdown.pointsEarned) })}
        </AppText>
      )}
    </Card>
  );
}
