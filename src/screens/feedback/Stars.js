import { RATINGS } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Row } from '@/components';

function getStarIcon(position, rating) {
  const filledFraction = Math.round(rating * 2) / 2 - (position - 1);
  if (filledFraction >= 1) return 'star';
  return filledFraction > 0 ? 'star-half' : 'star-outline';
}

/** `rating` is drawn to the nearest half star. */
export function Stars({ rating, size = 16 }) {
  const { t } = useTranslation('feedback');
  return (
    <Row accessible role="img" aria-label={t('starsOutOfFive', { rating })} gap={2}>
      {RATINGS.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={size} color="rating" />
      ))}
    </Row>
  );
}
