// The week board with its editing, copying, import and export.
import { ActionIcon, Button, Group } from '@mantine/core';
import { addDaysToKey, findScheduleGaps, getDayKey, getDayStart, HOUR_MS } from '@showcart/domain';
import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoAdd,
  IoChevronBack,
  IoChevronForward,
  IoCloudUploadOutline,
  IoCopyOutline,
  IoDownloadOutline,
} from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { getProductSource, useFormat } from '../../appModules.js';
import { HeaderButton, Notice, Page, QueryState, Section } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSchedule } from '../../hooks/useSchedule.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { downloadBlob } from '../../services/download.js';
import { CopyDayPanel } from './CopyDayPanel.jsx';
import { ImportScheduleDialog } from './ImportScheduleDialog.jsx';
import { SlotPanel } from './SlotPanel.jsx';
import { DAYS_PER_WEEK, getDayPeriod, listWeekDayKeys } from './week.js';
import { WeekBoard } from './WeekBoard.jsx';

async function exportWeek(backend, { slots, productsById }, firstDayKey, language) {
  const { writeSchedule } = await import('../../files/writeWorkbooks.js');
  // The published summaries have no product code.
  const sources = Object.keys(productsById).map(getProductSource);
  const products = await Promise.all(sources.map(backend.readSource));
  const workbook = await writeSchedule(
    slots,
    keyBy(products, (product) => product.id),
    language,
  );
  downloadBlob(workbook, `schedule-${firstDayKey}.xlsx`);
}

function WeekStepper({ firstDayKey, todayKey, onShowDay }) {
  const { t } = useTranslation('schedule');
  const stepWeek = (weekCount) => onShowDay(addDaysToKey(firstDayKey, weekCount * DAYS_PER_WEEK));
  return (
    <Group gap={0}>
      <ActionIcon aria-label={t('previousWeek')} onClick={() => stepWeek(-1)}>
        <IoChevronBack size={18} />
      </ActionIcon>
      <Button variant="subtle" px={8} onClick={() => onShowDay(todayKey)}>
        {t('thisWeek')}
      </Button>
      <ActionIcon aria-label={t('nextWeek')} onClick={() => stepWeek(1)}>
        <IoChevronForward size={18} />
      </ActionIcon>
    </Group>
  );
}

export function SchedulePage() {
  const { t } = useTranslation('schedule');
  const { formatDate, language } = useFormat();
  const { backend } = useServices();
  const now = useNow();
  const [searchParams, setSearchParams] = useSearchParams();
  const [editedSlot, setEditedSlot] = useState(null);
  const [openTool, setOpenTool] = useState(null);

  const shownDay = getDayStart(searchParams.get('day')) || now;
  const dayKeys = listWeekDayKeys(getDayKey(shownDay));
  const week = { startAt: getDayStart(dayKeys[0]), endAt: getDayPeriod(dayKeys.at(-1)).endAt };
  const query = useSchedule(dayKeys);
  const remainingWeek = { ...week, startAt: Math.max(now, week.startAt) };
  const gaps = query.data ? findScheduleGaps(query.data.slots, remainingWeek) : [];
  const exportAction = useAction(() => exportWeek(backend, query.data, dayKeys[0], language));

  const showDay = (dayKey) => setSearchParams({ day: dayKey });
  const closeTool = () => setOpenTool(null);
  function addSlot({ startAt, endAt = Infinity }) {
    setEditedSlot({ startAt, endAt: Math.min(endAt, startAt + HOUR_MS) });
  }

  function addSlotInFirstGap() {
    if (gaps.length > 0) addSlot(gaps[0]);
    else setEditedSlot({ startAt: null, endAt: null });
  }

  const subtitleParts = [
    `${formatDate(week.startAt, 'monthDay')} – ${formatDate(week.endAt - 1, 'monthDay')}`,
    t('shell:koreaTime'),
    gaps.length > 0 && t('gapCount', { count: gaps.length }),
  ];
  const actions = (
    <>
      <WeekStepper firstDayKey={dayKeys[0]} todayKey={getDayKey(now)} onShowDay={showDay} />
      <HeaderButton icon={IoCopyOutline} onClick={() => setOpenTool('copy')}>
        {t('copy.title')}
      </HeaderButton>
      <HeaderButton
        icon={IoDownloadOutline}
        disabled={!query.data}
        loading={exportAction.isPending}
        onClick={() => exportAction.run()}
      >
        {t('export')}
      </HeaderButton>
      <HeaderButton icon={IoCloudUploadOutline} onClick={() => setOpenTool('import')}>
        {t('import.open')}
      </HeaderButton>
      <HeaderButton icon={IoAdd} isPrimary disabled={!query.data} onClick={addSlotInFirstGap}>
        {t('slot.new')}
      </HeaderButton>
    </>
  );
  return (
    <Page
      title={t('shell:pages.schedule')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      actions={actions}
    >
      <Section p={12}>
        {query.data?.slots.length === 0 && <Notice tone="primary">{t('emptyWeek')}</Notice>}
        <QueryState query={query} skeletonRowCount={10}>
          {(schedule) => (
            <WeekBoard
              {...schedule}
              dayKeys={dayKeys}
              gaps={gaps}
              now={now}
              onEditSlot={setEditedSlot}
              onAddSlot={addSlot}
            />
          )}
        </QueryState>
      </Section>
      {editedSlot && <SlotPanel slot={editedSlot} now={now} onClose={() => setEditedSlot(null)} />}
      {openTool === 'copy' && (
        <CopyDayPanel sourceDay={shownDay} onShowDay={showDay} onClose={closeTool} />
      )}
      {openTool === 'import' && (
        <ImportScheduleDialog now={now} onShowDay={showDay} onClose={closeTool} />
      )}
    </Page>
  );
}
