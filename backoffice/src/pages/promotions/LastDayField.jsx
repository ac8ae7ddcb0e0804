import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { DayField, WarningList } from '../../components/index.js';

export function LastDayField({ form, now }) {
  const { t } = useTranslation('promotions');
  const { validTo } = form.values;
  return (
    <Stack gap={4}>
      <DayField
        form={form}
        name="validTo"
        label={t('fields.lastDay')}
        description={t('fields.lastDayHint')}
        isPeriodEnd
      />
      {validTo !== null && validTo <= now && <WarningList warnings={['pastPromotion']} />}
    </Stack>
  );
}
