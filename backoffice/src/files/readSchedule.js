// Reads a schedule file into slots. Rows with the same start and end are one show.
import {
  DAY_MS,
  getDayStart,
  MAX_IMPORT_SLOTS,
  MAX_SLOT_COMPANIONS,
  MAX_SLOT_DURATION_MS,
  productCodeField,
  slotEditSchema,
} from '@showcart/domain';
import { groupBy, pick, sortBy } from 'es-toolkit';
import { FileFault } from './FileFault.js';
import { detectDateOrder, parseDate } from './parseDate.js';
import { parsePrice } from './parsePrice.js';
import { parseTimeOffset } from './parseTime.js';
import { castCell, readTable } from './readTable.js';

export const SCHEDULE_COLUMNS = {
  date: { names: ['Date', '방송일', 'broadcast date', 'air date', '방송일자', '날짜', '일자'] },
  start: { names: ['Start', '시작', 'start time', '시작시간', '시작시각'] },
  end: { names: ['End', '종료', 'end time', '종료시간', '종료시각'] },
  productCode: { names: ['Product', '상품코드', 'product code', 'code', '상품번호'] },
  livePrice: { names: ['Live price', '방송가', '방송가격', '방송판매가'] },
  videoUrl: { names: ['Video', '영상주소', 'video address', 'video url'], isOptional: true },
};

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[ T](.+)$/;

/** A time cell may carry its own date, which a show of 24 hours or more needs for its end. */
function parseTimeCell(text, rowDayKey) {
  const [, dateText, timeText = text] = text.match(DATE_TIME_PATTERN) ?? [];
  return getDayStart(dateText ? parseDate(dateText) : rowDayKey) + parseTimeOffset(timeText);
}

function parseRow(cells, dateOrder) {
  const dayKey = parseDate(cells.date, dateOrder);
  const startAt = parseTimeCell(cells.start, dayKey);
  const writtenEndAt = parseTimeCell(cells.end, dayKey);
  const endAt = writtenEndAt < startAt ? writtenEndAt + DAY_MS : writtenEndAt;
  if (endAt <= startAt || endAt - startAt > MAX_SLOT_DURATION_MS)
    throw new FileFault('invalidPeriod');
  return {
    startAt,
    endAt,
    productCode: castCell(productCodeField, cells.productCode, 'invalidProductCode'),
    livePrice: parsePrice(cells.livePrice),
    videoUrl: castCell(slotEditSchema.fields.videoUrl, cells.videoUrl, 'invalidVideoUrl'),
  };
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

function toSlot([featuredRow, ...companionRows]) {
  return {
    ...pick(featuredRow, ['startAt', 'endAt', 'productCode', 'livePrice', 'videoUrl']),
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
    return (cells) => parseRow(cells, dateOrder);
  });
  const shows = groupValidRows(rows);
  if (shows.length > MAX_IMPORT_SLOTS)
    throw new FileFault('tooManyShows', { max: MAX_IMPORT_SLOTS });
  markConflicts(shows);
  return { rows, slots: groupValidRows(rows).map(toSlot) };
}
