// Previews a schedule file, then imports all of it or nothing.
import { Button, Text } from '@mantine/core';
import { getDayKey } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import {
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
  const { formatDate, formatWon } = useFormat();
  return [
    {
      header: t('import.date'),
      renderCell: (row) => (row.startAt ? formatDate(row.startAt, 'date') : row.cells.date),
    },
    {
      header: t('import.time'),
      renderCell: (row) =>
        row.startAt ? formatClockPeriod(row) : `${row.cells.start}–${row.cells.end}`,
    },
    { header: t('slot.product'), renderCell: (row) => row.cells.productCode },
    {
      header: t('slot.livePrice'),
      align: 'right',
      renderCell: (row) => (row.livePrice ? formatWon(row.livePrice) : row.cells.livePrice),
    },
  ];
}

export function ImportScheduleDialog({ onShowDay, onClose }) {
  const { t } = useTranslation('schedule');
  const { runOperatorAction } = useServices();
  const columns = usePreviewColumns();
  const [file, setFile] = useState(null);
  const preview = useFilePreview(async (selectedFile) => {
    const { checkScheduleFile } = await import('./checkScheduleFile.js');
    return checkScheduleFile(runOperatorAction, selectedFile);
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
