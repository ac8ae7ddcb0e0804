// The queue of shoppers' inquiries, longest waiting first, and those already answered.
import { Badge, Button, Group, Text } from '@mantine/core';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAttach, IoChatbubblesOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import {
  EmptyState,
  FilterPills,
  Page,
  PagedTable,
  ProductLabel,
  Section,
} from '../../components/index.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { usePagedQuery } from '../../hooks/useSourceQuery.js';
import { AnswerPanel } from './AnswerPanel.jsx';
import classes from './feedback.module.css';

const ORDER_BY_STATUS = { open: ['createdAt', 'asc'], answered: ['answeredAt', 'desc'] };
const DURATION_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

function WaitingTime({ since }) {
  const { t } = useTranslation('feedback');
  const waitingMs = Math.max(useNow() - since, MINUTE_MS);
  const [unit, unitMs] = DURATION_UNITS.find(([, durationMs]) => waitingMs >= durationMs);
  return (
    <Badge color={waitingMs >= DAY_MS ? 'warning' : 'neutral'}>
      {t(`duration.${unit}`, { count: Math.floor(waitingMs / unitMs) })}
    </Badge>
  );
}

function QuestionCell({ inquiry: { text, authorName, mediaUrls, answer } }) {
  const { t } = useTranslation('feedback');
  return (
    <>
      <Text size="sm" lineClamp={2} className={classes.postText}>
        {text}
      </Text>
      <Group gap={8} fz="xs" c="dimmed">
        {authorName || t('shopper')}
        {mediaUrls.length > 0 && (
          <Group gap={2}>
            <IoAttach size={16} aria-hidden />
            {t('attachmentCount', { count: mediaUrls.length })}
          </Group>
        )}
      </Group>
      {answer && (
        <Text size="xs" mt={4} lineClamp={2} className={classes.postText}>
          {t('inquiries.answerExcerpt', { answer })}
        </Text>
      )}
    </>
  );
}

export function InquiriesPage() {
  const { t } = useTranslation('feedback');
  const { formatDate } = useFormat();
  const [status, setStatus] = useState('open');
  const [selectedInquiry, setSelectedInquiry] = useState(null);
  const query = usePagedQuery({
    collection: 'inquiries',
    where: [['status', '==', status]],
    orderBy: [ORDER_BY_STATUS[status]],
  });
  const isQueue = status === 'open';

  const columns = [
    {
      header: t('product'),
      width: '26%',
      renderCell: ({ product, orderNumber }) => (
        <ProductLabel product={product} detail={orderNumber} />
      ),
    },
    {
      header: t('inquiries.question'),
      renderCell: (inquiry) => <QuestionCell inquiry={inquiry} />,
    },
    {
      header: t(`inquiries.${status}.time`),
      width: { base: isQueue ? 96 : 132, md: 170 },
      renderCell: ({ createdAt, answeredAt }) =>
        isQueue ? <WaitingTime since={createdAt} /> : formatDate(answeredAt, 'dateTime'),
    },
    {
      header: t('shell:actions'),
      align: 'right',
      width: 120,
      renderCell: (inquiry) => (
        <Button
          variant={isQueue ? 'light' : 'default'}
          size="sm"
          onClick={() => setSelectedInquiry(inquiry)}
        >
          {t(`inquiries.${status}.action`)}
        </Button>
      ),
    },
  ];
  const statusOptions = Object.keys(ORDER_BY_STATUS).map((value) => ({
    value,
    label: t(`inquiries.${value}.label`),
  }));
  const emptyState = (
    <EmptyState
      icon={IoChatbubblesOutline}
      title={t(`inquiries.${status}.emptyTitle`)}
      message={t(`inquiries.${status}.emptyMessage`)}
    />
  );

  return (
    <Page title={t('shell:pages.inquiries')} subtitle={t(`inquiries.${status}.subtitle`)}>
      <Section>
        <FilterPills
          label={t('shell:status')}
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
        <PagedTable
          label={t('shell:pages.inquiries')}
          query={query}
          columns={columns}
          emptyState={emptyState}
        />
      </Section>
      {selectedInquiry && (
        <AnswerPanel inquiry={selectedInquiry} onClose={() => setSelectedInquiry(null)} />
      )}
    </Page>
  );
}
