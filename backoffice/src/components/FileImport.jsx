// The parts of an import dialog: the file picker, and the preview with each row's fault.
import { Alert, Badge, Button, FileButton, Group, Text, ThemeIcon } from '@mantine/core';
import { partition } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoDocumentTextOutline } from 'react-icons/io5';
import { formatFault } from '../files/FileFault.js';
import { FILE_LIMITS } from '../files/limits.js';
import { ErrorAlert } from './ErrorAlert.jsx';
import { DataTable } from './PagedTable.jsx';
import { TaskProgress } from './TaskProgress.jsx';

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

function FaultAlert({ children }) {
  return (
    <Alert color="error" icon={<IoAlertCircleOutline size={20} />}>
      {children}
    </Alert>
  );
}

function RowResult({ row: { fault, outcome, isSkipped } }) {
  const { t } = useTranslation('files');
  if (!fault)
    return <Badge color={isSkipped ? 'neutral' : 'success'}>{t(`outcomes.${outcome}`)}</Badge>;
  return (
    <Text size="sm" c="error">
      {formatFault(t, fault)}
    </Text>
  );
}

/**
 * `preview` is the result of useFilePreview. A row without a fault has an `outcome` (a key under
 * `files:outcomes`) and `isSkipped`.
 */
export function FilePreview({ preview, columns }) {
  const { t } = useTranslation('files');
  const [shownCount, setShownCount] = useState(PREVIEW_PAGE_SIZE);
  if (preview.isPending) return <TaskProgress label={t('checking')} />;
  if (!preview.result) return <ErrorAlert error={preview.error} />;
  const { rows, fileFault } = preview.result;
  if (fileFault) return <FaultAlert>{formatFault(t, fileFault)}</FaultAlert>;

  const [faultyRows, validRows] = partition(rows, (row) => row.fault);
  const shownRows = [...faultyRows, ...validRows].slice(0, shownCount);
  return (
    <>
      {faultyRows.length > 0 && (
        <FaultAlert>{t('faultCount', { count: faultyRows.length })}</FaultAlert>
      )}
      <DataTable
        label={t('preview')}
        maxHeight="38dvh"
        rows={shownRows.map((row) => ({ ...row, id: row.rowNumber }))}
        columns={[
          { header: t('row'), width: 56, renderCell: (row) => row.rowNumber },
          ...columns,
          { header: t('result'), width: '38%', renderCell: (row) => <RowResult row={row} /> },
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
