// Sales of each slot of the last 24 hours.
import '@mantine/charts/styles.css';
import { BarChart } from '@mantine/charts';
import { Paper, Text } from '@mantine/core';
import { DAY_MS, formatClockTime } from '@showcart/domain';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IoBarChartOutline } from 'react-icons/io5';
import { useFormat } from '../../appModules.js';
import { EmptyState, ProductLabel, QueryState, Section } from '../../components/index.js';
import { useSlotSales } from '../../hooks/useSchedule.js';

function BarTooltip({ payload }) {
  const { t } = useTranslation('schedule');
  const { formatWon } = useFormat();
  if (!payload?.length) return null;
  const { time, product, quantity, amount } = payload[0].payload;
  return (
    <Paper shadow="md" p={12}>
      <ProductLabel
        product={product}
        detail={`${time} · ${t('sold', { quantity })} · ${formatWon(amount)}`}
      />
    </Paper>
  );
}

export function SalesChart({ slots, productsById, now }) {
  const { t } = useTranslation('onAir');
  const { formatWon, language } = useFormat();
  const recentSlots = slots.filter((slot) => slot.startAt <= now && slot.endAt > now - DAY_MS);
  const query = useSlotSales(recentSlots, now);
  const bars = recentSlots.map((slot) => ({
    startAt: slot.startAt,
    time: formatClockTime(slot.startAt),
    product: productsById[slot.productId],
    color: now < slot.endAt ? 'var(--sc-on-air)' : 'var(--sc-primary)',
    ...(query.data?.[slot.id] ?? { quantity: 0, amount: 0 }),
  }));
  const totalAmount = sumBy(bars, (bar) => bar.amount);

  const summary = query.data && (
    <Text size="sm" c="dimmed">
      {t('chart.total', { amount: formatWon(totalAmount) })}
    </Text>
  );
  const emptyState = (
    <EmptyState
      icon={IoBarChartOutline}
      title={t('chart.emptyTitle')}
      message={t('chart.emptyMessage')}
    />
  );
  const chart = (
    <BarChart
      h={230}
      data={bars}
      dataKey="startAt"
      series={[{ name: 'amount', color: 'primary' }]}
      tickLine="none"
      gridColor="var(--sc-border)"
      textColor="var(--sc-text-secondary)"
      barChartProps={{ margin: { top: 12, right: 8 } }}
      maxBarWidth={40}
      barProps={{ radius: [6, 6, 0, 0], isAnimationActive: false }}
      xAxisProps={{ tickFormatter: formatClockTime, minTickGap: 24 }}
      valueFormatter={new Intl.NumberFormat(language, { notation: 'compact' }).format}
      tooltipProps={{ content: <BarTooltip /> }}
    />
  );
  return (
    <Section title={t('chart.title')} aside={summary} flex={1}>
      <QueryState query={query}>{() => (totalAmount > 0 ? chart : emptyState)}</QueryState>
    </Section>
  );
}
