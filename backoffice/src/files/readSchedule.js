// Reads a schedule file into slots. Rows with the same start and end are one show.
import {
  addDaysToKey,
  DAY_MS,
  getDayStart,
  HOUR_MS,
  MAX_IMPORT_SLOTS,
  MAX_SLOT_COMPANIONS,
  productCodeField,
  slotEditSchema,
} from '@showcart/domain';
import { groupBy, memoize, pick, sortBy } from 'es-toolkit';
import { FileFault } from './FileFault.js';
import { detectDateOrder, parseDate } from './parseDate.js';
import { parsePeriod } from './parsePeriod.js';
import { parsePrice } from './parsePrice.js';
import { castCell, readTable } from './readTable.js';

const OTHER_TIME_ZONE_PATTERN = /\b(UTC|GMT)\b(?! ?\+ ?0?9)/i;
const OTHER_PRICE_UNIT_PATTERN = /([([]|단위|unit)[\s:]*(천|만|백만) ?원|\b(thousands?|USD)\b/i;
// A broadcast day runs until 06:00 of the next calendar day.
const BROADCAST_DAY_START_MS = 6 * HOUR_MS;
const MAX_BREAK_MS = HOUR_MS;

export const SCHEDULE_COLUMNS = {
  date: { names: ['Date', '방송일', 'broadcast date', 'air date', '방송일자', '날짜', '일자'] },
  start: {
    names: ['Start', '시작', 'start time', '시작시간', '시작시각'],
    unsupportedUnitPattern: OTHER_TIME_ZONE_PATTERN,
  },
  end: { names: ['End', '종료', 'end time', '종료시간', '종료시각'] },
  productCode: { names: ['Product', '상품코드', 'product code', 'code', '상품번호'] },
  livePrice: {
    names: ['Live price', '방송가', '방송가격', '방송판매가'],
    isAmount: true,
    unsupportedUnitPattern: OTHER_PRICE_UNIT_PATTERN,
  },
  videoUrl: { names: ['Video', '영상주소', 'video address', 'video url'], isOptional: true },
};

function parseRow(cells, dayKey) {
  return {
    dayKey,
    ...parsePeriod(cells, dayKey),
    productCode: castCell(productCodeField, cells.productCode, 'invalidProductCode'),
    livePrice: parsePrice(cells.livePrice),
    videoUrl: castCell(slotEditSchema.fields.videoUrl, cells.videoUrl, 'invalidVideoUrl'),
  };
}

/**
 * Sets `fault` on a row such as 01:00 that follows 23:00-01:00 under the same date. By its date it
 * airs 22 hours before the row above; by its position, just after it. `rows` is in file order.
 */
function markAmbiguousDays(rows) {
  for (const [dayKey, dayRows] of Object.entries(groupBy(rows, (row) => row.dayKey))) {
    let previousPeriod = { startAt: 0, endAt: 0 };
    for (const row of dayRows) {
      const nextDayPeriod = { startAt: row.startAt + DAY_MS, endAt: row.endAt + DAY_MS };
      const isAmbiguous =
        row.startAt < getDayStart(dayKey) + BROADCAST_DAY_START_MS &&
        row.startAt < previousPeriod.startAt &&
        nextDayPeriod.startAt <= previousPeriod.endAt + MAX_BREAK_MS;
      if (isAmbiguous) {
        const nextDayKey = addDaysToKey(dayKey, 1);
        row.fault = new FileFault('ambiguousDay', { text: row.cells.start, nextDayKey });
      }
      previousPeriod = isAmbiguous ? nextDayPeriod : row;
    }
  }
}

/** Sets `fault` on the rows that are wrong in combination. `shows` is sorted by start. */
function markConflicts(shows) {
  let latestEndingRow = null;
  for (const showRows of shows) {
    showRows.forEach((row, index) => {
      const firstRow = showRows.find((other) => other.productCode === row.productCode);
      if (firstRow !== row) {
        row.fault = new FileFault('repeatedProduct', { row: firstRow.rowNumber });
      } else if (index > MAX_SLOT_COMPANIONS) {
        row.fault = new FileFault('tooManyCompanions', { max: MAX_SLOT_COMPANIONS });
      } else if (latestEndingRow && row.startAt < latestEndingRow.endAt) {
        row.fault = new FileFault('overlapsRow', { row: latestEndingRow.rowNumber });
      }
    });
    if (!latestEndingRow || showRows[0].endAt > latestEndingRow.endAt) [latestEndingRow] = showRows;
  }
}

function toSlot(showRows) {
  const [featuredRow, ...companionRows] = showRows;
  return {
    ...pick(featuredRow, ['startAt', 'endAt', 'productCode', 'livePrice']),
    videoUrl: showRows.find((row) => row.videoUrl)?.videoUrl ?? null,
    companions: companionRows.map((row) => pick(row, ['productCode', 'livePrice'])),
  };
}

export function getShowKey({ startAt, endAt }) {
  return `${startAt}-${endAt}`;
}

function groupValidRows(rows) {
  const validRows = rows.filter((row) => !row.fault);
  return Object.values(groupBy(sortBy(validRows, ['startAt']), getShowKey));
}

/**
 * Resolves to the file's `rows` (see readTable) and its `slots`, sorted by start. The slots may be
 * imported only if no row has a `fault`. Rejects with a FileFault for the file as a whole.
 */
export async function readSchedule(file) {
  const rows = await readTable(file, SCHEDULE_COLUMNS, (allCells) => {
    const dateOrder = detectDateOrder(allCells.map((cells) => cells.date));
    const parseDateCell = memoize((text) => parseDate(text, dateOrder));
    return (cells) => parseRow(cells, parseDateCell(cells.date));
  });
  markAmbiguousDays(rows.filter((row) => !row.fault));
  const shows = groupValidRows(rows);
  if (shows.length > MAX_IMPORT_SLOTS)
    throw new FileFault('tooManyShows', { max: MAX_IMPORT_SLOTS });
  markConflicts(shows);
  return { rows, slots: groupValidRows(rows).map(toSlot) };
}
