// The preference survey.
import { toShopError } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { CATEGORIES_SOURCE } from '@/services/catalogue';
import { recordDiagnosticError } from '@/services/diagnostics';
import { POPULAR_SOURCE, refreshRecommendations } from '@/services/recommendations';
import { updateUser } from '@/services/users';
import { useAction } from './useAction';
import { useLiveQueries } from './useSourceQuery';

/** `data` holds the categories, each with the `image` of its most popular product or null. */
export function useSurveyCategories() {
  const query = useLiveQueries([CATEGORIES_SOURCE, POPULAR_SOURCE]);
  if (!query.data) return query;
  const [categories, popular] = query.data;
  const data = (categories?.items ?? []).map((category) => ({
    ...category,
    image: popular?.categoryCovers.find((cover) => cover.categoryId === category.id)?.image ?? null,
  }));
  return { ...query, data };
}

export function useSavePreferences(onSaved) {
  const { backend } = useAdapters();
  const { userId } = useSession();
  return useAction(async (preferredCategories) => {
    await updateUser(backend, userId, { preferredCategories, isSurveyOffered: true });
    // The answers are saved either way, and Home repeats a refresh that failed.
    await refreshRecommendations(backend).catch((error) =>
      recordDiagnosticError(toShopError(error).code),
    );
    onSaved();
  });
}

export function useSkipSurvey() {
  const { backend } = useAdapters();
  const { userId } = useSession();
  return useAction(() => updateUser(backend, userId, { isSurveyOffered: true }));
}
