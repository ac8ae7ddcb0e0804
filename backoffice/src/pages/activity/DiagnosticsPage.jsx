// Recent errors that the app reported, by error code.
import { countBy, orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import {
  EmptyState,
  FilterPills,
  Page,
  PagedTable,
  QueryState,
  Section,
} from '../../components/index.js';
import { useLiveQuery, usePagedQuery } from '../../hooks/useSourceQuery.js';

const RECENT_ERROR_COUNT = 200;
const EVENTS_SOURCE = { collection: 'diagnostics', orderBy: [['at', 'desc']] };
const RECENT_ERRORS_SOURCE = {
  ...EVENTS_SOURCE,
  where: [['errorCode', '!=', null]],
  limit: RECENT_ERROR_COUNT,
};
const EVENT_FIELDS = ['screen', 'deviceModel', 'osVersion', 'appVersion'];

function ErrorsByCode({ recentErrors }) {
  const { t } = useTranslation('activity');
  const { formatDate } = useFormat();
  const counts = Object.entries(countBy(recentErrors, (event) => event.errorCode));
  const codeOptions = orderBy(counts, [([, count]) => count], ['desc']).map(([value, count]) => ({
    value,
    label: `${value} · ${count}`,
  }));
  const [errorCode, setErrorCode] = useState(codeOptions[0].value);
  const query = usePagedQuery({ ...EVENTS_SOURCE, where: [['errorCode', '==', errorCode]] });
  const columns = [
    { header: t('time'), renderCell: ({ at }) => formatDate(at, 'dateTime') },
    ...EVENT_FIELDS.map((field) => ({
      header: t(`diagnostics.${field}`),
      renderCell: (event) => event[field],
    })),
  ];
  return (
    <>
      <FilterPills
        label={t('diagnostics.errorCode')}
        options={codeOptions}
        value={errorCode}
        onChange={setErrorCode}
      />
      <PagedTable label={errorCode} query={query} columns={columns} />
    </>
  );
}

export function DiagnosticsPage() {
  const { t } = useTranslation('activity');
  const query = useLiveQuery(RECENT_ERRORS_SOURCE);
  const emptyState = (
    <EmptyState
      icon={IoCheckmarkCircleOutline}
      tone="success"
      title={t('diagnostics.emptyTitle')}
      message={t('diagnostics.emptyMessage')}
    />
  );
  return (
    <Page
      title={t('shell:pages.diagnostics')}
      subtitle={t('diagnostics.subtitle', { limit: RECENT_ERROR_COUNT })}
    >
      <Section>
        <QueryState query={query}>
          {(recentErrors) =>
            recentErrors.length > 0 ? <ErrorsByCode recentErrors={recentErrors} /> : emptyState
          }
        </QueryState>
      </Section>
    </Page>
  );
}
