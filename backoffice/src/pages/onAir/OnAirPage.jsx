// The current show, what comes next, what needs attention, and recent sales.
import { Flex, Grid, Group, Stack, Text } from '@mantine/core';
import {
  addDaysToKey,
  findLiveSlot,
  findScheduleGaps,
  getDayKey,
  SCHEDULE_FUTURE_DAYS,
} from '@showcart/domain';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import { Page, ProductLabel, QueryState, Section } from '../../components/index.js';
import { useSchedule } from '../../hooks/useSchedule.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { formatClockPeriod, getDayPeriod } from '../schedule/week.js';
import { AttentionList } from './AttentionList.jsx';
import { LiveShow, NoLiveShow } from './LiveShow.jsx';
import { SalesChart } from './SalesChart.jsx';

const NEXT_SHOW_COUNT = 6;

function NextShows({ slots, productsById, now }) {
  const { t } = useTranslation('onAir');
  const { formatRelativeDay, formatWon } = useFormat();
  const nextSlots = slots.filter((slot) => slot.startAt > now).slice(0, NEXT_SHOW_COUNT);
  return (
    <Section title={t('next.title')} flex={1}>
      {nextSlots.length === 0 && <Text c="dimmed">{t('next.empty')}</Text>}
      {nextSlots.map((slot) => (
        <Group key={slot.id} justify="space-between" wrap="nowrap" gap={8}>
          <ProductLabel
            product={productsById[slot.productId]}
            detail={`${formatRelativeDay(slot.startAt, getDayKey(now))} ${formatClockPeriod(slot)}`}
          />
          <Text size="sm" fw={600} flex="none">
            {formatWon(slot.livePrice ?? productsById[slot.productId].basePrice)}
          </Text>
        </Group>
      ))}
    </Section>
  );
}

function Dashboard({ schedule, now, windowEndAt }) {
  const liveSlot = findLiveSlot(schedule.slots, now);
  const gaps = findScheduleGaps(schedule.slots, { startAt: now, endAt: windowEndAt });
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 7.5, lg: 8 }}>
        <Stack h="100%">
          {liveSlot ? <LiveShow slot={liveSlot} now={now} /> : <NoLiveShow />}
          <SalesChart {...schedule} now={now} />
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 4.5, lg: 4 }}>
        <Flex h="100%" gap="md" direction={{ base: 'column', sm: 'row', md: 'column' }}>
          <AttentionList gaps={gaps} now={now} />
          <NextShows {...schedule} now={now} />
        </Flex>
      </Grid.Col>
    </Grid>
  );
}

export function OnAirPage() {
  const { t } = useTranslation('shell');
  const { formatDate } = useFormat();
  const now = useNow();
  // From yesterday, for the chart, to the last day that shoppers can see.
  const dayKeys = range(-1, SCHEDULE_FUTURE_DAYS + 1).map((offset) =>
    addDaysToKey(getDayKey(now), offset),
  );
  const query = useSchedule(dayKeys);
  return (
    <Page title={t('pages.onAir')} subtitle={`${formatDate(now, 'dateTime')} · ${t('koreaTime')}`}>
      {query.data ? (
        <Dashboard
          schedule={query.data}
          now={now}
          windowEndAt={getDayPeriod(dayKeys.at(-1)).endAt}
        />
      ) : (
        <Section>
          <QueryState query={query} skeletonRowCount={8} />
        </Section>
      )}
    </Page>
  );
}
