// Presents the list of useRecommendations, for Home's rail and for View all.
import { useTranslation } from 'react-i18next';
import { useCategories } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useGreetingName } from '@/hooks/useGreetingName';
import { NotInterestedButton } from './NotInterestedButton';

/** Returns the list's `title`, and `cards`: the ProductCard props of each entry. */
export function useRecommendationCards({ isPersonal, entries }) {
  const { t } = useTranslation('recommendations');
  const { localizeField } = useFormat();
  const categories = useCategories();
  const name = useGreetingName();
  const personalTitle = name ? t('forName', { name }) : t('forYou');

  function formatReason({ type, source, categoryId }) {
    const category = categories.find(({ id }) => id === categoryId);
    if (categoryId && !category) return null;
    const subject = source ?? category;
    return t(`reason.${type}`, { name: subject && localizeField(subject, 'name') });
  }

  return {
    title: isPersonal ? personalTitle : t('popular'),
    cards: entries.map(({ product, reason }) => ({
      product,
      caption: reason && formatReason(reason),
      cornerControl: isPersonal && <NotInterestedButton product={product} />,
    })),
  };
}
