import { useDebouncedValue } from '@mantine/hooks';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns `typedText` trimmed, once typing has paused. */
export function useSearchText(typedText) {
  const [searchText] = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  return searchText;
}
