// Seven day columns on one time axis. A block's height is its length.
import {
  DAY_MS,
  doSlotsOverlap,
  formatClockTime,
  getDayKey,
  getDayStart,
  HOUR_MS,
} from '@showcart/domain';
import { range } from 'es-toolkit';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import { useSlotSales } from '../../hooks/useSchedule.js';
import { SlotCard } from './SlotCard.jsx';
import { clipPeriod, formatClockPeriod, getBlockStyle, getDayPeriod } from './week.js';
import classes from './WeekBoard.module.css';

const INITIAL_SCROLL_LEAD_MS = 3 * HOUR_MS;

function floorToHour(time) {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

function GapButton({ gap, day, onAddSlot }) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();

  // A click starts the slot at the hour under the pointer. A key press has `detail` 0.
  function addSlot({ detail, clientY, currentTarget }) {
    const { top, height } = currentTarget.getBoundingClientRect();
    const fraction = detail === 0 ? 0 : (clientY - top) / height;
    const pointedHour = floorToHour(gap.startAt + fraction * (gap.endAt - gap.startAt));
    onAddSlot({ startAt: Math.max(gap.startAt, pointedHour), endAt: gap.endAt });
  }

  const label = `${t('gap')}, ${formatDate(gap.startAt, 'weekdayMonthDay')} ${formatClockPeriod(gap)}`;
  return (
    <div className={classes.block} style={getBlockStyle(gap, day)}>
      <button
        type="button"
        className={classes.gap}
        aria-label={label}
        title={label}
        onClick={addSlot}
      >
        <span>{t('gap')}</span>
      </button>
    </div>
  );
}

export function WeekBoard({ dayKeys, slots, productsById, gaps, now, onEditSlot, onAddSlot }) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormat();
  const { data: salesBySlotId } = useSlotSales(slots, now);
  const todayStart = getDayStart(getDayKey(now));
  const days = dayKeys.map(getDayPeriod);

  const boardRef = useRef(null);
  const [initialOffsetMs] = useState(floorToHour(now) - todayStart - INITIAL_SCROLL_LEAD_MS);
  useLayoutEffect(() => {
    const board = boardRef.current;
    board.scrollTop = (initialOffsetMs / DAY_MS) * board.lastElementChild.offsetHeight;
  }, [initialOffsetMs]);

  return (
    <div ref={boardRef} className={classes.board} tabIndex={0}>
      <div className={classes.heading} />
      {days.map(({ startAt }) => (
        <div key={startAt} className={classes.heading} data-today={startAt === todayStart}>
          {t('dayHeading', {
            weekday:
              startAt === todayStart ? t('common:time.today') : formatDate(startAt, 'weekday'),
            day: Number(getDayKey(startAt).slice(-2)),
          })}
        </div>
      ))}
      <div className={classes.axis} aria-hidden>
        {range(todayStart, todayStart + DAY_MS, HOUR_MS).map((time) => (
          <span key={time}>{formatClockTime(time)}</span>
        ))}
      </div>
      {days.map((day) => (
        <div
          key={day.startAt}
          className={classes.column}
          role="group"
          aria-label={formatDate(day.startAt, 'weekdayMonthDay')}
        >
          {gaps
            .filter((gap) => doSlotsOverlap(gap, day))
            .map((gap) => (
              <GapButton
                key={gap.endAt}
                gap={clipPeriod(gap, day)}
                day={day}
                onAddSlot={onAddSlot}
              />
            ))}
          {slots
            .filter((slot) => doSlotsOverlap(slot, day))
            .map((slot) => (
              <SlotCard
                key={slot.id}
                slot={slot}
                product={productsById[slot.productId]}
                sales={salesBySlotId?.[slot.id]}
                day={day}
                now={now}
                onEdit={onEditSlot}
              />
            ))}
        </div>
      ))}
    </div>
  );
}
