// Ships many orders from a file of tracking numbers.
import { Button, Select, Text } from '@mantine/core';
import { getCarrierName } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText, Dialog, FilePicker, FilePreview } from '../../components/index.js';
import { useFilePreview } from '../../hooks/useFilePreview.js';
import { useServices } from '../../hooks/useServices.js';
import { MoveStatus } from './MoveStatus.jsx';
import { useCarrierOptions } from './useCarrierOptions.js';
import { useOrderMove } from './useOrderMove.js';

export function ImportTrackingDialog({ onClose }) {
  const { t, i18n } = useTranslation('orders');
  const { backend } = useServices();
  const carrierOptions = useCarrierOptions();
  const [input, setInput] = useState({ file: null, carrier: null });
  const move = useOrderMove('shipped', onClose);
  const preview = useFilePreview(async (nextInput) => {
    const { checkTrackingFile } = await import('./checkTrackingFile.js');
    return checkTrackingFile(backend, nextInput);
  });
  const moves = preview.result?.moves;

  function updateInput(changes) {
    const nextInput = { ...input, ...changes };
    setInput(nextInput);
    move.reset();
    if (nextInput.file) preview.run(nextInput);
  }

  // A row that could not be parsed shows its cells as written.
  function renderShipment({ shipment, cells }) {
    const carrierName = shipment ? getCarrierName(shipment.carrier, i18n.language) : cells.carrier;
    return (
      <CaptionedText caption={carrierName}>{(shipment ?? cells).trackingNumber}</CaptionedText>
    );
  }

  const columns = [
    {
      header: t('order'),
      isNoWrap: true,
      renderCell: ({ orderNumber, cells, recipient }) => (
        <CaptionedText caption={recipient?.name}>{orderNumber ?? cells.orderNumber}</CaptionedText>
      ),
    },
    { header: t('trackingNumber'), renderCell: renderShipment },
  ];
  return (
    <Dialog title={t('tracking.title')} size={920} isBusy={move.isPending} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {t('tracking.hint')}
      </Text>
      <Select
        maw={320}
        label={t('tracking.defaultCarrier')}
        placeholder={t('tracking.defaultCarrierHint')}
        data={carrierOptions}
        disabled={move.isPending}
        value={input.carrier}
        onChange={(carrier) => updateInput({ carrier })}
      />
      <FilePicker
        file={input.file}
        isDisabled={move.isPending}
        onSelect={(file) => updateInput({ file })}
      />
      {!move.result && <FilePreview preview={preview} columns={columns} />}
      <MoveStatus move={move} />
      {preview.isValid && !move.isPending && !move.result && (
        <Button ml="auto" disabled={moves.length === 0} onClick={() => move.run(moves)}>
          {t('move.shipped.submit', { count: moves.length })}
        </Button>
      )}
    </Dialog>
  );
}
