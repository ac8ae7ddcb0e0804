// View all: the shopper's whole list, or Popular.
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen } from '@/components';
import { useRecommendations } from '@/hooks/useRecommendations';
import { openTab } from '@/navigation/navigationRef';
import { ProductGrid } from '@/screens/shop/ProductGrid';
import { useRecommendationCards } from './useRecommendationCards';

const LOADING_LISTS = { isPersonal: true, entries: [] };

export function RecommendationsScreen({ navigation }) {
  const { t } = useTranslation('recommendations');
  const query = useRecommendations();
  const { title, cards } = useRecommendationCards(query.data ?? LOADING_LISTS);

  const preferencesButton = (
    <IconButton
      icon="options-outline"
      label={t('survey.title')}
      onPress={() => navigation.navigate('Preferences')}
    />
  );
  const emptyState = (
    <EmptyState
      icon="sparkles-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('common:seeSchedule'),
        onPress: () => openTab('Schedule'),
      }}
    />
  );
  return (
    <Screen title={title} actions={preferencesButton} isScrollable={false}>
      <ProductGrid
        query={{ ...query, data: query.data && cards.map((card) => card.product) }}
        getCardProps={(product) => cards.find((card) => card.product === product)}
        emptyState={emptyState}
      />
    </Screen>
  );
}
