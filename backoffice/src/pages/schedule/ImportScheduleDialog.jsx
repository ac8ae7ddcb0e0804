// Previews a schedule file, then imports all of it or nothing.
import { Button, Text } from '@mantine/core';
import { getDayKey } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import {
  CaptionedText,
  Dialog,
  ErrorAlert,
  FilePicker,
  FilePreview,
  TaskProgress,
} from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import { useFilePreview } from '../../hooks/useFilePreview.js';
import { useServices } from '../../hooks/useServices.js';
import { showToast } from '../../services/toast.js';
import { formatClockPeriod } from './week.js';

// A row that could not be parsed has no `startAt`, and shows its cells as written.
function usePreviewColumns() {
  const { t } = useTranslation('schedule');
  const { formatDate, formatWon, localizeField } = useFormat();

  function renderPeriod({ startAt, endAt, cells }) {
    return startAt ? (
      <CaptionedText caption={formatClockPeriod({ startAt, endAt })}>
        {formatDate(startAt, 'date')}
      </CaptionedText>
    ) : (
      <CaptionedText caption={`${cells.start}–${cells.end}`}>{cells.date}</CaptionedText>
    );
  }

  function renderProduct({ product, cells }) {
    if (!product) return cells.productCode;
    return <CaptionedText caption={product.code}>{localizeField(product, 'name')}</CaptionedText>;
  }

  function renderPrice({ livePrice, product, cells }) {
    const caption = product && t('import.regularPrice', { price: formatWon(product.basePrice) });
    return (
      <CaptionedText caption={caption}>
        {livePrice ? formatWon(livePrice) : cells.livePrice}
      </CaptionedText>
    );
  }

  return [
    { header: t('import.time'), isNoWrap: true, renderCell: renderPeriod },
    { header: t('slot.product'), renderCell: renderProduct },
    { header: t('slot.livePrice'), align: 'right', isNoWrap: true, renderCell: renderPrice },
  ];
}

export function ImportScheduleDialog({ now, onShowDay, onClose }) {
  const { t } = useTranslation('schedule');
  const { runOperatorAction } = useServices();
  const columns = usePreviewColumns();
  const [file, setFile] = useState(null);
  const preview = useFilePreview(async (selectedFile) => {
    const { checkScheduleFile } = await import('./checkScheduleFile.js');
    return checkScheduleFile(runOperatorAction, selectedFile, now);
  });
  const { slots, newCount } = preview.result ?? {};
  const importAction = useOperatorAction('importSchedule', {
    isErrorInline: true,
    onSuccess: ({ addedCount }) => {
      showToast(t('import.done', { count: addedCount }));
      onShowDay(getDayKey(slots[0].startAt));
      onClose();
    },
  });

  function selectFile(selectedFile) {
    setFile(selectedFile);
    importAction.reset();
    preview.run(selectedFile);
  }

  return (
    <Dialog title={t('import.title')} size={920} isBusy={importAction.isPending} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {t('import.hint')}
      </Text>
      <FilePicker file={file} isDisabled={importAction.isPending} onSelect={selectFile} />
      <FilePreview preview={preview} columns={columns} />
      <ErrorAlert error={importAction.error} />
      {importAction.isPending && <TaskProgress label={t('import.saving', { count: newCount })} />}
      {preview.isValid && !importAction.isPending && (
        <Button ml="auto" disabled={newCount === 0} onClick={() => importAction.run({ slots })}>
          {newCount > 0 ? t('import.submit', { count: newCount }) : t('import.nothingNew')}
        </Button>
      )}
    </Dialog>
  );
}
