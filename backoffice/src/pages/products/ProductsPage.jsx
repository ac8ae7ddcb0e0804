// The catalogue: search, filters, and the editors of products, stock and categories.
import { Badge, Button, Group, Select, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { PAGE_SIZE } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoGridOutline, IoPricetagsOutline } from 'react-icons/io5';
import { CATEGORIES_SOURCE, useFormat } from '../../appModules.js';
import {
  EditButton,
  EmptyState,
  FilterPills,
  HeaderButton,
  Page,
  PagedTable,
  ProductLabel,
  SearchInput,
  Section,
} from '../../components/index.js';
import { useCategoryOptions, useProductSearch, useStockLookup } from '../../hooks/useCatalogue.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useLiveQuery, usePagedQuery } from '../../hooks/useSourceQuery.js';
import { CategoriesPanel } from './CategoriesPanel.jsx';
import { ProductPanel } from './ProductPanel.jsx';
import { StockButton, StockDialog } from './StockDialog.jsx';

const FILTERS = {
  all: [],
  broadcast: [['line', '==', 'broadcast']],
  online: [['line', '==', 'online']],
  soldOut: [['status', '==', 'soldOut']],
  ended: [['status', '==', 'ended']],
};

const STATUS_TONES = { onSale: 'success', soldOut: 'warning', ended: 'neutral' };

function useProducts({ searchText, filter, categoryId }) {
  const where = [...FILTERS[filter], ...(categoryId ? [['categoryId', '==', categoryId]] : [])];
  const listSource = { collection: 'products', where, orderBy: [['createdAt', 'desc']] };
  const listQuery = usePagedQuery(searchText ? null : listSource);
  const searchQuery = useProductSearch(searchText || null);
  return searchText ? searchQuery : listQuery;
}

function useColumns(products, { onEdit, onAdjustStock }) {
  const { t } = useTranslation('products');
  const { formatWon, localizeField } = useFormat();
  const categoryOptions = useCategoryOptions();
  const getStock = useStockLookup(products.map((product) => product.id));
  return [
    {
      header: t('product'),
      renderCell: (product) => <ProductLabel product={product} detail={product.code} />,
    },
    {
      header: t('fields.category'),
      visibleFrom: 'md',
      renderCell: ({ categoryId }) =>
        categoryOptions.find(({ value }) => value === categoryId)?.label,
    },
    { header: t('fields.line'), visibleFrom: 'md', renderCell: ({ line }) => t(`labels.${line}`) },
    {
      header: t('fields.basePrice'),
      align: 'right',
      renderCell: ({ basePrice }) => formatWon(basePrice),
    },
    {
      header: t('stock.label'),
      align: 'right',
      renderCell: (product) => (
        <StockButton
          product={product}
          count={getStock(product)}
          onClick={() => onAdjustStock(product)}
        />
      ),
    },
    {
      header: t('shell:status'),
      align: 'center',
      renderCell: ({ status }) => (
        <Badge color={STATUS_TONES[status]}>{t(`labels.${status}`)}</Badge>
      ),
    },
    {
      header: t('shell:actions'),
      align: 'right',
      renderCell: (product) => (
        <EditButton name={localizeField(product, 'name')} onClick={() => onEdit(product)} />
      ),
    },
  ];
}

export function ProductsPage() {
  const { t } = useTranslation('products');
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState('all');
  const [categoryId, setCategoryId] = useState('');
  const [editedProduct, setEditedProduct] = useState(null);
  const [stockProduct, setStockProduct] = useState(null);
  const [isEditingCategories, categoryEditor] = useDisclosure();

  const searchText = useSearchText(typedText);
  const query = useProducts({ searchText, filter, categoryId });
  const { data: categories } = useLiveQuery(CATEGORIES_SOURCE);
  const categoryOptions = useCategoryOptions();
  const columns = useColumns(query.data ?? [], {
    onEdit: setEditedProduct,
    onAdjustStock: setStockProduct,
  });
  const isFiltered = searchText !== '' || categoryId !== '' || filter !== 'all';
  const emptyKey = isFiltered ? 'noMatch' : 'empty';

  function clearFilters() {
    setTypedText('');
    setCategoryId('');
    setFilter('all');
  }

  const actions = (
    <>
      <HeaderButton
        icon={IoGridOutline}
        disabled={categories === undefined}
        onClick={categoryEditor.open}
      >
        {t('categories.title')}
      </HeaderButton>
      <HeaderButton icon={IoAdd} isPrimary onClick={() => setEditedProduct({})}>
        {t('new')}
      </HeaderButton>
    </>
  );
  return (
    <Page title={t('shell:pages.products')} subtitle={t('subtitle')} actions={actions}>
      <Section>
        <Group gap={12}>
          <SearchInput label={t('search')} value={typedText} onChange={setTypedText} />
          {!searchText && (
            <>
              <Select
                w={170}
                aria-label={t('categories.filter')}
                allowDeselect={false}
                data={[{ value: '', label: t('categories.all') }, ...categoryOptions]}
                value={categoryId}
                onChange={setCategoryId}
              />
              <FilterPills
                label={t('shell:filter')}
                options={Object.keys(FILTERS).map((value) => ({
                  value,
                  label: t(`labels.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            </>
          )}
        </Group>
        <PagedTable
          label={t('shell:pages.products')}
          query={query}
          columns={columns}
          emptyState={
            <EmptyState
              icon={IoPricetagsOutline}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            >
              {isFiltered && (
                <Button variant="light" onClick={clearFilters}>
                  {t('showAll')}
                </Button>
              )}
            </EmptyState>
          }
        />
        {searchText && query.data?.length === PAGE_SIZE && (
          <Text size="xs" c="dimmed">
            {t('searchLimit', { limit: PAGE_SIZE })}
          </Text>
        )}
      </Section>
      {editedProduct && (
        <ProductPanel product={editedProduct} onClose={() => setEditedProduct(null)} />
      )}
      {stockProduct && <StockDialog product={stockProduct} onClose={() => setStockProduct(null)} />}
      {isEditingCategories && (
        <CategoriesPanel categories={categories} onClose={categoryEditor.close} />
      )}
    </Page>
  );
}
