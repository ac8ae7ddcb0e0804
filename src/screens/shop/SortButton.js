import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceRow, Sheet } from '@/components';
import { PRODUCT_SORTS } from '@/services/products';

/** Names the current sort, and opens a sheet of the others. */
export function SortButton({ value, onChange }) {
  const { t } = useTranslation('shop');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSort(sort) {
    setIsSheetOpen(false);
    onChange(sort);
  }

  return (
    <>
      <Button
        variant="plain"
        isCompact
        icon="swap-vertical"
        label={t(`sort.${value}`)}
        aria-label={t('sort.current', { sort: t(`sort.${value}`) })}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('sort.title')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('sort.title')}>
            {Object.keys(PRODUCT_SORTS).map((sort) => (
              <ChoiceRow
                key={sort}
                title={t(`sort.${sort}`)}
                isSelected={sort === value}
                onPress={() => selectSort(sort)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
