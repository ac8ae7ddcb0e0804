import { Divider, Text, Title } from '@mantine/core';
import { dayCopySchema, getDayKey } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { DayField, FieldRow, FormPanel, ProductLabel, QueryState } from '../../components/index.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useSchedule } from '../../hooks/useSchedule.js';
import { formatClockPeriod } from './week.js';

function DayShows({ dayKey }) {
  const { t } = useTranslation('schedule');
  const query = useSchedule([dayKey]);
  const slots = query.data?.slots.filter((slot) => getDayKey(slot.startAt) === dayKey);
  return (
    <QueryState query={query}>
      {({ productsById }) => (
        <>
          <Title order={3}>{t('copy.showCount', { count: slots.length })}</Title>
          {slots.map((slot) => (
            <ProductLabel
              key={slot.id}
              product={productsById[slot.productId]}
              detail={formatClockPeriod(slot)}
            />
          ))}
        </>
      )}
    </QueryState>
  );
}

export function CopyDayPanel({ sourceDay, onShowDay, onClose }) {
  const { t } = useTranslation('schedule');
  const panel = useActionForm({
    actionName: 'copyDay',
    schema: dayCopySchema,
    createValues: () => ({ sourceDay, targetDay: null }),
    onSaved: ({ targetDay }) => onShowDay(getDayKey(targetDay)),
    onClose,
  });
  const { form } = panel;
  return (
    <FormPanel {...panel} size={460} title={t('copy.title')} submitLabel={t('copy.submit')}>
      <FieldRow>
        <DayField form={form} name="sourceDay" label={t('copy.source')} />
        <DayField form={form} name="targetDay" label={t('copy.target')} />
      </FieldRow>
      <Text size="sm" c="dimmed">
        {t('copy.hint')}
      </Text>
      <Divider />
      {form.values.sourceDay !== null && <DayShows dayKey={getDayKey(form.values.sourceDay)} />}
    </FormPanel>
  );
}
