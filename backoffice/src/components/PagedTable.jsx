import { ActionIcon, Group, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { QueryState } from './QueryState.jsx';

const MIN_TABLE_WIDTH = 580;

/**
 * `columns` are `{ header, renderCell(row), align?, width?, isNoWrap?, visibleFrom? }`, where
 * `visibleFrom` is a breakpoint. Each row has an `id`.
 */
export function DataTable({ label, columns, rows, maxHeight }) {
  return (
    <Table.ScrollContainer
      type="native"
      minWidth={MIN_TABLE_WIDTH}
      maxHeight={maxHeight}
      tabIndex={0}
    >
      <Table aria-label={label} verticalSpacing={8} horizontalSpacing={8} highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, align, width, visibleFrom }, index) => (
              <Table.Th
                key={index}
                ta={align}
                w={width}
                visibleFrom={visibleFrom}
                fz="xs"
                fw={600}
                c="dimmed"
              >
                {header}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row) => (
            <Table.Tr key={row.id}>
              {columns.map(({ renderCell, align, isNoWrap, visibleFrom }, index) => (
                <Table.Td
                  key={index}
                  ta={align}
                  visibleFrom={visibleFrom}
                  style={{ whiteSpace: isNoWrap ? 'nowrap' : undefined }}
                >
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

/** Renders nothing unless `query`, a result of usePagedQuery, has more than one page. */
function Pager({ query }) {
  const { t } = useTranslation('shell');
  if (!query.pageIndex && !query.hasNextPage) return null;
  return (
    <Group justify="flex-end" gap={8}>
      <ActionIcon
        aria-label={t('paging.previous')}
        disabled={query.pageIndex === 0}
        onClick={query.showPreviousPage}
      >
        <IoChevronBack size={18} />
      </ActionIcon>
      <Text size="sm">{t('paging.page', { number: query.pageIndex + 1 })}</Text>
      <ActionIcon
        aria-label={t('paging.next')}
        disabled={!query.hasNextPage}
        onClick={query.showNextPage}
      >
        <IoChevronForward size={18} />
      </ActionIcon>
    </Group>
  );
}

/** A DataTable over the result of usePagedQuery, with its loading, error and empty states. */
export function PagedTable({ query, emptyState, ...tableProps }) {
  return (
    <>
      <QueryState query={query}>
        {(rows) => (rows.length > 0 ? <DataTable rows={rows} {...tableProps} /> : emptyState)}
      </QueryState>
      <Pager query={query} />
    </>
  );
}
