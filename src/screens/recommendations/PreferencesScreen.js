// The preference survey, with the controls over hidden products and history.
import { preferencesSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, DiscardGuard, Notice, QueryState, Screen } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useSavePreferences, useSurveyCategories } from '@/hooks/usePreferences';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { showToast } from '@/services/toast';
import { spacing } from '@/theme';
import { CategoryTile } from './CategoryTile';
import { HistoryControls } from './HistoryControls';

function CategoryGrid({ categories, selectedIds, onChange }) {
  const { t } = useTranslation('recommendations');
  const width = useIsStackedLayout() ? '100%' : '50%';

  function toggleCategory(categoryId) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== categoryId);
    onChange(selectedIds.includes(categoryId) ? otherIds : [...otherIds, categoryId]);
  }

  if (categories.length === 0) return <Notice message={t('survey.noCategories')} />;
  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <View key={category.id} style={[styles.cell, { width }]}>
          <CategoryTile
            category={category}
            isSelected={selectedIds.includes(category.id)}
            onPress={() => toggleCategory(category.id)}
          />
        </View>
      ))}
    </View>
  );
}

export function PreferencesScreen({ navigation }) {
  const { t } = useTranslation('recommendations');
  const { formatValidationMessage } = useFormat();
  const { user } = useSession();
  const categoriesQuery = useSurveyCategories();
  const savePreferences = useSavePreferences(() => {
    showToast(t('survey.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const form = useForm({
    schema: preferencesSchema,
    initialValues: { preferredCategories: user.preferredCategories },
    onSubmit: ({ preferredCategories }) => savePreferences.run(preferredCategories),
  });

  const validationMessage = form.errors.preferredCategories;
  const footer = (
    <>
      {validationMessage && (
        <Notice tone="error" message={formatValidationMessage(validationMessage)} />
      )}
      <Button label={t('common:save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title={t('survey.title')} footer={categoriesQuery.data?.length > 0 && footer}>
      <View style={styles.introduction}>
        <AppText role="heading" aria-level={2} variant="title">
          {t('survey.question')}
        </AppText>
        <AppText color="textSecondary">{t('survey.hint')}</AppText>
      </View>
      <QueryState query={categoriesQuery}>
        {(categories) => (
          <CategoryGrid
            categories={categories}
            selectedIds={form.values.preferredCategories}
            onChange={(categoryIds) => form.setFieldValue('preferredCategories', categoryIds)}
          />
        )}
      </QueryState>
      <HistoryControls />
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
