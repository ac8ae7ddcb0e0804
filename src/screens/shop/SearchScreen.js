import { buildSearchFilters } from '@showcart/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState, Screen, ScreenHeader, SearchField, SectionHeader } from '@/components';
import { useCategories } from '@/hooks/useCatalogue';
import { useRecentSearches, useSearchInput } from '@/hooks/useSearch';
import { CategoryLinks } from './CategoryLinks';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

function SearchSuggestions({ onSelect }) {
  const { t } = useTranslation('shop');
  const categories = useCategories();
  const { searches } = useRecentSearches();
  if (categories.length === 0 && searches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  return (
    <>
      <RecentSearches onSelect={onSelect} />
      {categories.length > 0 && <SectionHeader title={t('search.browse')} />}
      <CategoryLinks categories={categories} />
    </>
  );
}

export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation('shop');
  const { inputText, queryText, setInputText, submitText } = useSearchInput(route.params?.text);
  const { addSearch } = useRecentSearches();
  const hasQuery = buildSearchFilters(queryText).length > 0;

  // Results appear while typing, so a shopper can open one without ever submitting.
  const saveCurrentSearch = useEffectEvent(() => addSearch(queryText));
  useEffect(() => navigation.addListener('blur', () => saveCurrentSearch()), [navigation]);

  function submitSearch(text) {
    Keyboard.dismiss();
    submitText(text);
    addSearch(text);
  }

  const header = (
    <ScreenHeader>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={inputText}
        onChangeText={setInputText}
        onSubmitEditing={() => submitSearch(inputText)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={!hasQuery}>
      {hasQuery ? (
        <SearchResults key={queryText} queryText={queryText} />
      ) : (
        <SearchSuggestions onSelect={submitSearch} />
      )}
    </Screen>
  );
}
