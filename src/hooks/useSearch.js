// Product search, and the recent searches kept on the device.
import { normalizeSearchText } from '@showcart/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { fetchSearchPage } from '@/services/products';
import { useStoredValue } from './useStoredValue';
import { useUpdatedProducts } from './useUpdatedProducts';

const DEBOUNCE_MS = 350;
const MAX_RECENT_SEARCH_COUNT = 10;

/** `queryText` follows `inputText` after a pause in typing, or at once through `submitText`. */
export function useSearchInput(initialText = '') {
  const [inputText, setInputText] = useState(initialText);
  const [queryText, setQueryText] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setQueryText(inputText.trim()), inputText ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [inputText]);

  function submitText(text) {
    setInputText(text);
    setQueryText(text.trim());
  }

  return { inputText, queryText, setInputText, submitText };
}

function flattenProducts({ pages }) {
  return pages.flatMap((page) => page.products);
}

export function useProductSearch(queryText) {
  const { backend } = useAdapters();
  const query = useInfiniteQuery({
    queryKey: ['personal', 'search', queryText],
    queryFn: ({ pageParam }) => fetchSearchPage(backend, queryText, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.cursor,
    select: flattenProducts,
  });
  return useUpdatedProducts(query);
}

export function useRecentSearches() {
  const { value: searches, setValue } = useStoredValue('personal:recentSearches', []);

  function omitSearch(text) {
    return searches.filter((search) => normalizeSearchText(search) !== normalizeSearchText(text));
  }

  function addSearch(text) {
    if (normalizeSearchText(text) === '') return;
    setValue([text.trim(), ...omitSearch(text)].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return {
    searches,
    addSearch,
    removeSearch: (text) => setValue(omitSearch(text)),
    clearSearches: () => setValue(null),
  };
}
