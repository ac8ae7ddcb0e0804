// Exports. They are .xlsx with typed cells, so Korean, leading zeros and "=1+1" all stay text.
import {
  DAY_MS,
  formatClockTime,
  formatPhone,
  getCarrierName,
  getDayKey,
  LANGUAGES,
  listSlotOffers,
  localizeField,
} from '@showcart/domain';
import writeExcelFile from 'write-excel-file/universal';
import { SCHEDULE_COLUMNS } from './readSchedule.js';
import { TRACKING_COLUMNS } from './readTrackingNumbers.js';

const DEFAULT_COLUMN_WIDTH = 18;
const PRODUCT_NAME_COLUMN = { names: ['Product name', '상품명'], width: 36 };

const SCHEDULE_EXPORT_COLUMNS = { ...SCHEDULE_COLUMNS, productName: PRODUCT_NAME_COLUMN };

const PACKING_LIST_COLUMNS = {
  ...TRACKING_COLUMNS,
  recipient: { names: ['Recipient', '받는 분'] },
  phone: { names: ['Phone', '연락처'] },
  postalCode: { names: ['Postal code', '우편번호'] },
  address: { names: ['Address', '주소'], width: 48 },
  productCode: { names: ['Product code', '상품코드'] },
  productName: PRODUCT_NAME_COLUMN,
  option: { names: ['Option', '옵션'] },
  quantity: { names: ['Quantity', '수량'] },
  deliveryNote: { names: ['Delivery note', '배송 메모'], width: 36 },
  giftMessage: { names: ['Gift message', '선물 메시지'], width: 36 },
};

// The "@" format also keeps what is typed into the cell later as text.
function toCell(value) {
  if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
  return { value: value ?? '', type: String, format: '@' };
}

function writeWorkbook(columns, records, language) {
  const nameIndex = LANGUAGES.indexOf(language);
  const headerRow = Object.values(columns).map(({ names }) => ({
    value: names[nameIndex],
    fontWeight: 'bold',
  }));
  const rows = records.map((record) => Object.keys(columns).map((key) => toCell(record[key])));
  return writeExcelFile([headerRow, ...rows], {
    columns: Object.values(columns).map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
    stickyRowsCount: 1,
  }).toBlob();
}

function formatTimeCell(time) {
  const seconds = new Date(time).getUTCSeconds();
  return formatClockTime(time) + (seconds > 0 ? `:${String(seconds).padStart(2, '0')}` : '');
}

/** Resolves to a Blob that readSchedule reads back as `slots`. */
export function writeSchedule(slots, productsById, language) {
  const records = slots.flatMap((slot) => {
    const endDatePrefix = slot.endAt - slot.startAt < DAY_MS ? '' : `${getDayKey(slot.endAt)} `;
    return listSlotOffers(slot).map(({ productId, livePrice }) => ({
      date: getDayKey(slot.startAt),
      start: formatTimeCell(slot.startAt),
      end: endDatePrefix + formatTimeCell(slot.endAt),
      productCode: productsById[productId].code,
      livePrice,
      videoUrl: slot.videoUrl,
      productName: localizeField(productsById[productId], 'name', language),
    }));
  });
  return writeWorkbook(SCHEDULE_EXPORT_COLUMNS, records, language);
}

/** Resolves to a Blob with one row for each order line. readTrackingNumbers reads it back. */
export function writePackingList(orders, language) {
  const records = orders.flatMap(({ orderNumber, shipment, recipient, deliveryNote, items }) =>
    items.map((item) => ({
      orderNumber,
      carrier: shipment && getCarrierName(shipment.carrier, language),
      trackingNumber: shipment?.trackingNumber,
      recipient: recipient.name,
      phone: formatPhone(recipient.phone),
      postalCode: recipient.address.postalCode,
      address: `${recipient.address.line1} ${recipient.address.line2}`.trim(),
      productCode: item.productCode,
      productName: localizeField(item.product, 'name', language),
      option: item.option && localizeField(item.option, 'label', language),
      quantity: item.quantity,
      deliveryNote,
      giftMessage: recipient.message,
    })),
  );
  return writeWorkbook(PACKING_LIST_COLUMNS, records, language);
}
