// Adds to or takes from stock. The counts follow sales while the dialog is open.
import { Button, Group, NumberInput, Stack, Text } from '@mantine/core';
import { formatNumber } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline } from 'react-icons/io5';
import { v4 as createId } from 'uuid';
import { useFormat } from '../../appModules.js';
import { Dialog, ErrorAlert, ProductLabel } from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import { useStockLookup } from '../../hooks/useCatalogue.js';

function formatCount(count) {
  return count === undefined ? '–' : formatNumber(count);
}

export function StockButton({ product, count, onClick }) {
  const { t } = useTranslation('products');
  const { localizeField } = useFormat();
  const text = t('stock.left', { amount: formatCount(count) });
  return (
    <Button
      variant="subtle"
      size="sm"
      px={10}
      color={count === 0 ? 'warning' : 'primary'}
      rightSection={<IoCreateOutline size={16} aria-hidden />}
      aria-label={`${t('stock.title')}: ${localizeField(product, 'name')}, ${text}`}
      onClick={onClick}
    >
      {text}
    </Button>
  );
}

function StockRow({ productId, option, count }) {
  const { t } = useTranslation('products');
  const { localizeField } = useFormat();
  const [quantity, setQuantity] = useState('');
  // The id lasts until a success, so repeating a request whose answer was lost applies it once.
  const [requestId, setRequestId] = useState(() => createId());
  const action = useOperatorAction('changeStock', {
    isErrorInline: true,
    successMessage: t('stock.done'),
    onSuccess: () => {
      setQuantity('');
      setRequestId(createId());
    },
  });
  const changeStock = (delta) =>
    action.run({
      adjustmentId: `${requestId}_${delta}`,
      productId,
      optionId: option?.id ?? null,
      delta,
    });

  const label = option ? localizeField(option, 'label') : t('stock.label');
  const isDisabled = !(quantity > 0) || action.isPending;
  return (
    <Stack gap={8} role="group" aria-label={label}>
      <Group gap={8}>
        <Stack gap={0} flex="1 1 100px">
          <Text size="xs" c="dimmed">
            {label}
          </Text>
          <Text fw={700}>{t('stock.left', { amount: formatCount(count) })}</Text>
        </Stack>
        <NumberInput
          w={110}
          aria-label={t('common:quantity')}
          placeholder={t('common:quantity')}
          thousandSeparator=","
          allowNegative={false}
          allowDecimal={false}
          hideControls
          value={quantity}
          onChange={setQuantity}
        />
        <Button size="sm" disabled={isDisabled} onClick={() => changeStock(Number(quantity))}>
          {t('stock.add')}
        </Button>
        <Button
          size="sm"
          variant="outline"
          disabled={isDisabled || quantity > count}
          onClick={() => changeStock(-quantity)}
        >
          {t('stock.subtract')}
        </Button>
      </Group>
      <ErrorAlert error={action.error} />
    </Stack>
  );
}

export function StockDialog({ product, onClose }) {
  const { t } = useTranslation('products');
  const getStock = useStockLookup([product.id]);
  const options = product.options.length > 0 ? product.options : [null];
  return (
    <Dialog title={t('stock.title')} size={520} onClose={onClose}>
      <ProductLabel product={product} detail={product.code} />
      {options.map((option) => (
        <StockRow
          key={option?.id ?? product.id}
          productId={product.id}
          option={option}
          count={getStock(product, option?.id)}
        />
      ))}
      <Text size="xs" c="dimmed">
        {t('stock.hint')}
      </Text>
    </Dialog>
  );
}
