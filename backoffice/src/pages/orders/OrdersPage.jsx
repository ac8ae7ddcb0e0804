// The order queue: search, filters, the packing list and tracking numbers from a file.
import { Button, Group, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoDownloadOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { FilterPills, HeaderButton, Page, SearchInput, Section } from '../../components/index.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { getOrdersSource, ORDER_FILTERS } from '../../services/orders.js';
import { ImportTrackingDialog } from './ImportTrackingDialog.jsx';
import { OrderPanel } from './OrderPanel.jsx';
import { OrderTable } from './OrderTable.jsx';
import { usePackingListExport } from './usePackingListExport.js';

const DEFAULT_FILTER = 'toShip';

export function OrdersPage() {
  const { t } = useTranslation('orders');
  const [searchParams, setSearchParams] = useSearchParams();
  const [typedText, setTypedText] = useState('');
  const [dayKey, setDayKey] = useState('');
  const [openOrderId, setOpenOrderId] = useState(searchParams.get('order'));
  const [isImporting, trackingImport] = useDisclosure();
  const exportAction = usePackingListExport();

  const filter = ORDER_FILTERS.has(searchParams.get('filter'))
    ? searchParams.get('filter')
    : DEFAULT_FILTER;
  const searchText = useSearchText(typedText);
  const source = getOrdersSource({ filter, dayKey, searchText });
  const filterOptions = [...ORDER_FILTERS.keys()].map((value) => ({
    value,
    label: t([`filters.${value}`, `common:orderStatus.${value}`]),
  }));

  const actions = (
    <>
      <HeaderButton
        icon={IoDownloadOutline}
        loading={exportAction.isPending}
        onClick={() => exportAction.run()}
      >
        {t('packingList.export')}
      </HeaderButton>
      <HeaderButton icon={IoCloudUploadOutline} isPrimary onClick={trackingImport.open}>
        {t('tracking.title')}
      </HeaderButton>
    </>
  );
  return (
    <Page title={t('shell:pages.orders')} subtitle={t('subtitle')} actions={actions}>
      <Section>
        <Group gap={12}>
          <SearchInput label={t('search')} value={typedText} onChange={setTypedText} />
          {!searchText && (
            <TextInput
              type="date"
              max="2099-12-31"
              aria-label={t('orderDay')}
              title={t('orderDay')}
              value={dayKey}
              onChange={(event) => setDayKey(event.target.value)}
            />
          )}
        </Group>
        {!searchText && (
          <FilterPills
            label={t('shell:filter')}
            options={filterOptions}
            value={filter}
            onChange={(value) => setSearchParams({ filter: value })}
          />
        )}
        {/* The key clears the selection when the list changes. */}
        <OrderTable
          key={hashKey([source])}
          source={source}
          emptyAction={
            searchText && (
              <Button variant="light" onClick={() => setTypedText('')}>
                {t('clearSearch')}
              </Button>
            )
          }
          onOpenOrder={setOpenOrderId}
          emptyKey={searchText ? 'noMatch' : 'empty'}
        />
      </Section>
      {openOrderId && <OrderPanel orderId={openOrderId} onClose={() => setOpenOrderId(null)} />}
      {isImporting && <ImportTrackingDialog onClose={trackingImport.close} />}
    </Page>
  );
}
