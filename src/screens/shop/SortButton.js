import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, OptionSheet } from '@/components';
import { PRODUCT_SORTS } from '@/services/products';

/** Names the current sort, and opens a sheet of the others. */
export function SortButton({ value, onChange }) {
  const { t } = useTranslation('shop');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = Object.keys(PRODUCT_SORTS).map((sort) => ({
    value: sort,
    title: t(`sort.${sort}`),
  }));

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
        <OptionSheet
          title={t('sort.title')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
