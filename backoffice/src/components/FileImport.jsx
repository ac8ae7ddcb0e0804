// The parts of an import dialog: the file picker, and the preview with each row's fault.
import { Badge, Button, FileButton, Group, Text, ThemeIcon } from '@mantine/core';
import { partition } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { formatFault } from '../files/FileFault.js';
import { FILE_LIMITS } from '../files/limits.js';
import { ErrorAlert, Notice } from './ErrorAlert.jsx';
import { DataTable } from './PagedTable.jsx';
import { TaskProgress } from './TaskProgress.jsx';
import { WarningList } from './WarningList.jsx';

const PREVIEW_PAGE_SIZE = 100;

export function FilePicker({ file, isDisabled, onSelect }) {
  const { t } = useTranslation('files');
  const resetRef = useRef(null);

  function selectFile(selectedFile) {
    if (selectedFile && !isDisabled) onSelect(selectedFile);
    // Without a reset, choosing the same file after fixing it fires no event.
    resetRef.current();
  }

  function handleDrop(event) {
    event.preventDefault();
    selectFile(event.dataTransfer.files[0]);
  }

  return (
    <Group
      p="md"
      bd="1px dashed var(--sc-control-border)"
      bdrs="md"
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      <ThemeIcon variant="light" size={44}>
        <IoDocumentTextOutline size={22} aria-hidden />
      </ThemeIcon>
      <div>
        <Text fw={600}>{file?.name ?? t('dropHint')}</Text>
        <Text size="xs" c="dimmed">
          {t('limits', FILE_LIMITS)}
        </Text>
      </div>
      <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetRef} onChange={selectFile}>
        {(buttonProps) => (
          <Button variant="light" ml="auto" disabled={isDisabled} {...buttonProps}>
            {file ? t('chooseAnother') : t('choose')}
          </Button>
        )}
      </FileButton>
    </Group>
  );
}

function RowResult({ row: { fault, warnings, outcome, isSkipped } }) {
  const { t } = useTranslation('files');
  if (fault) {
    return (
      <Text size="sm" c="error">
        {formatFault(t, fault)}
      </Text>
    );
  }
  if (warnings?.length > 0) return <WarningList warnings={warnings} />;
  return <Badge color={isSkipped ? 'neutral' : 'success'}>{t(`outcomes.${outcome}`)}</Badge>;
}

/**
 * `preview` is the result of useFilePreview. A row without a fault has an `outcome` (a key under
 * `files:outcomes`), and may have `isSkipped` and `warnings`.
 */
export function FilePreview({ preview, columns }) {
  const { t } = useTranslation('files');
  const [shownCount, setShownCount] = useState(PREVIEW_PAGE_SIZE);
  if (preview.isPending) return <TaskProgress label={t('checking')} />;
  if (!preview.result) return <ErrorAlert error={preview.error} />;
  const { rows, fileFault } = preview.result;
  if (fileFault) return <Notice>{formatFault(t, fileFault)}</Notice>;

  const [faultyRows, validRows] = partition(rows, (row) => row.fault);
  const [unusualRows, usualRows] = partition(validRows, (row) => row.warnings?.length > 0);
  const shownRows = [...faultyRows, ...unusualRows, ...usualRows].slice(0, shownCount);
  return (
    <>
      {faultyRows.length > 0 && <Notice>{t('faultCount', { count: faultyRows.length })}</Notice>}
      {faultyRows.length === 0 && unusualRows.length > 0 && (
        <Notice tone="warning">{t('warningCount', { count: unusualRows.length })}</Notice>
      )}
      <Text size="sm" fw={600}>
        {t('rowCount', { count: rows.length })}
      </Text>
      <DataTable
        label={t('preview')}
        maxHeight="38dvh"
        rows={shownRows.map((row) => ({ ...row, id: row.rowNumber }))}
        columns={[
          { header: t('row'), width: 48, renderCell: (row) => row.rowNumber },
          ...columns,
          {
            header: t('result'),
            width: { base: '32%', md: '38%' },
            renderCell: (row) => <RowResult row={row} />,
          },
        ]}
      />
      {rows.length > shownCount && (
        <Group justify="space-between">
          <Text size="xs" c="dimmed">
            {t('moreRows', { shownCount, rowCount: rows.length })}
          </Text>
          <Button
            variant="subtle"
            size="sm"
            onClick={() => setShownCount(shownCount + PREVIEW_PAGE_SIZE)}
          >
            {t('showMore')}
          </Button>
        </Group>
      )}
    </>
  );
}
