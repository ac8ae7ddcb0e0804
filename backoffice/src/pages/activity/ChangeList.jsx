// The changed fields of an activity entry, with their old and new values.
import { Text } from '@mantine/core';
import { formatNumber, getCarrierName } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import { useCategoryOptions } from '../../hooks/useCatalogue.js';

function useValueFormatter() {
  const { t } = useTranslation('activity');
  const { formatDate, formatIssuer, formatWon, language } = useFormat();
  const categoryOptions = useCategoryOptions();
  const formatTime = (time) => formatDate(time, 'dateTime');
  const formatters = {
    startAt: formatTime,
    endAt: formatTime,
    validFrom: (time) => formatDate(time, 'date'),
    validTo: (time) => formatDate(time - 1, 'date'),
    basePrice: formatWon,
    livePrice: formatWon,
    minSpend: formatWon,
    maxAmount: formatWon,
    maxDiscount: formatWon,
    value: formatNumber,
    totalQuantity: formatNumber,
    rate: (rate) => `${rate}%`,
    issuer: formatIssuer,
    carrier: (carrierId) => getCarrierName(carrierId, language),
    categoryId: (id) => categoryOptions.find(({ value }) => value === id)?.label ?? t('none'),
    line: (line) => t(`products:labels.${line}`),
    status: (status) => t(`products:labels.${status}`),
    type: (type) => t(`promotions:types.${type}`),
    orderStatus: (status) => t(`common:orderStatus.${status}`),
    isHidden: (isHidden) => t(isHidden ? 'yes' : 'no'),
  };
  return (field, value) =>
    value === null || value === '' ? t('none') : (formatters[field] ?? String)(value);
}

export function ChangeList({ changes }) {
  const { t } = useTranslation('activity');
  const formatValue = useValueFormatter();
  return changes.map(({ field, from, to }) => {
    const values = [from, to].filter((value) => value !== undefined);
    return (
      <Text key={field} size="xs" lineClamp={3}>
        <Text span inherit c="dimmed" mr={6}>
          {t(`fields.${field}`)}
        </Text>
        {values.map((value) => formatValue(field, value)).join(' → ')}
      </Text>
    );
  });
}
