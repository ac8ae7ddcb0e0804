// Product pickers that search the catalogue by name or code.
import { MultiSelect, Select } from '@mantine/core';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getProductSource, useFormat } from '../appModules.js';
import { useProductSearch } from '../hooks/useCatalogue.js';
import { useSearchText } from '../hooks/useSearchText.js';
import { useLiveQueries } from '../hooks/useSourceQuery.js';
import { useFieldProps } from './fields.jsx';
import { ProductLabel } from './ProductLabel.jsx';

const LABEL_SEPARATOR = ' · ';

function usePickerProps(selectedIds) {
  const { t } = useTranslation('products');
  const { formatWon, localizeField } = useFormat();
  const [typedText, setTypedText] = useState('');
  const { data: selectedProducts = [] } = useLiveQueries(selectedIds.map(getProductSource));
  const formatLabel = (product) => localizeField(product, 'name') + LABEL_SEPARATOR + product.code;

  // A single picker shows the selection's label in its input, and that text is not a search.
  const currentText = typedText.includes(LABEL_SEPARATOR) ? '' : typedText.trim();
  const searchText = useSearchText(currentText);
  const searchQuery = useProductSearch(searchText);
  // An earlier text's matches are hidden, or a quick Down and Enter would pick the wrong product.
  const matches = searchText === currentText ? searchQuery.data : undefined;
  const products = uniqBy([...(matches ?? []), ...selectedProducts], (product) => product.id);

  return {
    searchable: true,
    openOnFocus: false,
    placeholder: t('search'),
    nothingFoundMessage: matches ? t('noMatch.title') : t('common:loading'),
    onSearchChange: setTypedText,
    data: products.map((product) => ({ value: product.id, label: formatLabel(product), product })),
    filter: ({ options }) => options.filter(({ product }) => matches?.includes(product)),
    renderOption: ({ option: { product } }) => (
      <ProductLabel
        product={product}
        detail={`${product.code} · ${formatWon(product.basePrice)}`}
      />
    ),
  };
}

export function ProductField({ form, name, ...inputProps }) {
  const field = useFieldProps(form, name);
  const pickerProps = usePickerProps(field.value ? [field.value] : []);
  return (
    <Select
      {...field}
      {...pickerProps}
      allowDeselect={false}
      onFocus={(event) => event.target.select()}
      {...inputProps}
    />
  );
}

export function ProductListField({ form, name, ...inputProps }) {
  const field = useFieldProps(form, name);
  return (
    <MultiSelect {...field} {...usePickerProps(field.value)} hidePickedOptions {...inputProps} />
  );
}
