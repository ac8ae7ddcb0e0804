// Who changed what, and when.
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import {
  CaptionedText,
  EmptyState,
  FilterPills,
  Page,
  PagedTable,
  Section,
} from '../../components/index.js';
import { usePagedQuery } from '../../hooks/useSourceQuery.js';
import { ChangeList } from './ChangeList.jsx';

const ACTIONS_BY_AREA = {
  schedule: ['saveSlot', 'removeSlot', 'copyDay', 'importSchedule'],
  products: ['saveProduct', 'changeStock', 'saveCategories'],
  orders: ['moveOrders', 'correctShipment', 'cancelOrder'],
  promotions: ['saveCoupon', 'saveCardDiscount', 'saveInstalmentOffer', 'endPromotion'],
  feedback: ['answerInquiry', 'setReviewHidden'],
};

export function ActivityPage() {
  const { t } = useTranslation('activity');
  const { formatDate } = useFormat();
  const [area, setArea] = useState('all');
  const query = usePagedQuery({
    collection: 'activity',
    where: area === 'all' ? [] : [['action', 'in', ACTIONS_BY_AREA[area]]],
    orderBy: [['createdAt', 'desc']],
  });

  function renderAction({ action, subject, count, isCreation }) {
    return (
      <>
        <Text size="sm" fw={600}>
          {t(`actions.${action}`, {
            count: count ?? undefined,
            context: isCreation ? 'created' : undefined,
          })}
        </Text>
        <Text size="xs" c="dimmed" lineClamp={2} title={subject}>
          {subject}
        </Text>
      </>
    );
  }

  function renderAuthor({ createdAt, operatorEmail }) {
    return (
      <CaptionedText caption={operatorEmail ?? t('orders:deletedAccount')}>
        {formatDate(createdAt, 'dateTime')}
      </CaptionedText>
    );
  }

  const columns = [
    { header: t('timeAndOperator'), width: { base: 180, lg: 240 }, renderCell: renderAuthor },
    { header: t('action'), renderCell: renderAction },
    {
      header: t('changes'),
      width: '36%',
      renderCell: ({ changes }) => <ChangeList changes={changes} />,
    },
  ];
  const areaOptions = ['all', ...Object.keys(ACTIONS_BY_AREA)].map((value) => ({
    value,
    label: t(`areas.${value}`),
  }));
  return (
    <Page title={t('shell:pages.activity')} subtitle={t('subtitle')}>
      <Section>
        <FilterPills
          label={t('shell:filter')}
          options={areaOptions}
          value={area}
          onChange={setArea}
        />
        <PagedTable
          label={t('shell:pages.activity')}
          query={query}
          columns={columns}
          emptyState={
            <EmptyState
              icon={IoDocumentTextOutline}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          }
        />
      </Section>
    </Page>
  );
}
