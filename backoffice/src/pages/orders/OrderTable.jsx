// One page of orders, with a selection that can span pages.
import { Anchor, Checkbox } from '@mantine/core';
import { formatPhone } from '@showcart/domain';
import { differenceBy, sumBy, unionBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import { CaptionedText, EmptyState, PagedTable, ProductLabel } from '../../components/index.js';
import { usePagedQuery } from '../../hooks/useSourceQuery.js';
import { OrderStatus } from './OrderStatus.jsx';
import { SelectionBar } from './SelectionBar.jsx';

const getId = (order) => order.id;

function useDetailColumns(onOpenOrder) {
  const { t } = useTranslation('orders');
  const { formatDate, formatWon } = useFormat();

  function renderNumber({ id, orderNumber, createdAt }) {
    return (
      <CaptionedText caption={formatDate(createdAt, 'dateTime')}>
        <Anchor component="button" size="sm" fw={600} onClick={() => onOpenOrder(id)}>
          {orderNumber}
        </Anchor>
      </CaptionedText>
    );
  }

  function renderItems({ items }) {
    const quantity = sumBy(items, (item) => item.quantity);
    const detail = t(items.length > 1 ? 'quantityWithOthers' : 'quantity', {
      quantity,
      otherCount: items.length - 1,
    });
    return <ProductLabel product={items[0].product} detail={detail} imageVisibleFrom="md" />;
  }

  function renderRecipient({ recipient, isGift }) {
    if (!recipient) return t('deletedAccount');
    return (
      <CaptionedText caption={formatPhone(recipient.phone)}>
        {isGift ? `${recipient.name} · ${t('gift')}` : recipient.name}
      </CaptionedText>
    );
  }

  return [
    { header: t('order'), isNoWrap: true, renderCell: renderNumber },
    { header: t('items'), renderCell: renderItems },
    { header: t('recipient'), width: { base: 124, md: 180 }, renderCell: renderRecipient },
    { header: t('shell:status'), renderCell: (order) => <OrderStatus order={order} /> },
    {
      header: t('common:price.total'),
      align: 'right',
      visibleFrom: 'md',
      renderCell: ({ total }) => <b>{formatWon(total)}</b>,
    },
  ];
}

export function OrderTable({ source, emptyKey, emptyAction, onOpenOrder }) {
  const { t } = useTranslation('orders');
  const query = usePagedQuery(source);
  const [selection, setSelection] = useState([]);
  const detailColumns = useDetailColumns(onOpenOrder);

  const pageOrders = query.data ?? [];
  const selectedIds = new Set(selection.map(getId));
  const selectedPageOrders = pageOrders.filter((order) => selectedIds.has(order.id));
  // The page's copies are current, so they take precedence over those stored at selection.
  const selectedOrders = unionBy(selectedPageOrders, selection, getId);

  function renderCheckbox(label, orders) {
    const selectedCount = orders.filter((order) => selectedIds.has(order.id)).length;
    const isChecked = selectedCount > 0 && selectedCount === orders.length;
    const combine = isChecked ? differenceBy : unionBy;
    return (
      <Checkbox
        aria-label={label}
        checked={isChecked}
        indeterminate={selectedCount > 0 && !isChecked}
        onChange={() => setSelection(combine(selection, orders, getId))}
      />
    );
  }

  const selectionColumn = {
    header: renderCheckbox(t('selection.page'), pageOrders),
    width: 36,
    renderCell: (order) =>
      renderCheckbox(t('selection.order', { number: order.orderNumber }), [order]),
  };
  return (
    <>
      <PagedTable
        label={t('shell:pages.orders')}
        query={query}
        columns={[selectionColumn, ...detailColumns]}
        emptyState={
          <EmptyState
            icon={IoCubeOutline}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          >
            {emptyAction}
          </EmptyState>
        }
      />
      {selectedOrders.length > 0 && (
        <SelectionBar source={source} orders={selectedOrders} onChange={setSelection} />
      )}
    </>
  );
}
