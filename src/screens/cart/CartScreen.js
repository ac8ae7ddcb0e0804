import { encodeLines } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, PriceBreakdown, QueryState, Screen } from '@/components';
import { useCartItems } from '@/hooks/useCart';
import { useFormat } from '@/hooks/useFormat';
import { useDefaultQuote, useQuoteLines } from '@/hooks/useQuote';
import { combineQueries } from '@/hooks/useSourceQuery';
import { CartLineCard } from './CartLineCard';
import { Checkbox } from './Checkbox';

export function CartScreen({ navigation }) {
  const { t } = useTranslation('cart');
  const { formatWon } = useFormat();
  const itemsQuery = useCartItems();
  const items = [...(itemsQuery.data ?? [])].sort(
    (first, second) => second.addedAt - first.addedAt || first.id.localeCompare(second.id),
  );
  const linesQuery = useQuoteLines(items);
  const [deselectedIds, setDeselectedIds] = useState([]);

  const lines = linesQuery.data ?? [];
  const availableLines = lines.filter((line) => line.isAvailable);
  const selectedLines = availableLines.filter((line) => !deselectedIds.includes(line.id));
  const areAllSelected = selectedLines.length > 0 && selectedLines.length === availableLines.length;
  const { data: quote } = useDefaultQuote(selectedLines);
  const isOversized = selectedLines.length > 0 && quote === null;

  function toggleLine({ id }) {
    setDeselectedIds(
      deselectedIds.includes(id)
        ? deselectedIds.filter((otherId) => otherId !== id)
        : [...deselectedIds, id],
    );
  }

  function renderLines() {
    if (lines.length === 0) {
      const action = {
        label: t('common:seeSchedule'),
        onPress: () => navigation.navigate('Schedule'),
      };
      return (
        <EmptyState
          icon="cart-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={action}
        />
      );
    }
    return (
      <>
        <Checkbox
          label={t('selectAll')}
          hasVisibleLabel
          isChecked={areAllSelected}
          onPress={() => setDeselectedIds(areAllSelected ? lines.map((line) => line.id) : [])}
        />
        {lines.map((line) => (
          <CartLineCard
            key={line.id}
            item={items.find((item) => item.id === line.id)}
            line={line}
            isSelected={selectedLines.includes(line)}
            onToggle={() => toggleLine(line)}
          />
        ))}
        {quote && <PriceBreakdown breakdown={quote.breakdown} />}
      </>
    );
  }

  const footer = lines.length > 0 && (
    <>
      {isOversized && <Notice tone="warning" message={t('errors:ORDER_TOO_LARGE')} />}
      <Button
        label={
          quote ? t('checkOutTotal', { amount: formatWon(quote.breakdown.total) }) : t('checkOut')
        }
        disabled={selectedLines.length === 0 || isOversized}
        onPress={() =>
          navigation.navigate('Checkout', { lines: encodeLines(selectedLines), mode: 'cart' })
        }
      />
    </>
  );

  return (
    <Screen title={t('common:tabs.Cart')} footer={footer}>
      <QueryState query={combineQueries([itemsQuery, linesQuery])}>{renderLines}</QueryState>
    </Screen>
  );
}
