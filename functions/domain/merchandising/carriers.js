// Parcel carriers and their public tracking pages.
import { normalizeSearchText } from '../common/text.js';

const CARRIERS = {
  cj: {
    names: { en: 'CJ Logistics', ko: 'CJ대한통운' },
    aliases: ['대한통운', 'CJ택배'],
    trackingUrl: 'https://trace.cjlogistics.com/next/tracking.html?wblNo=',
  },
  hanjin: {
    names: { en: 'Hanjin Express', ko: '한진택배' },
    aliases: ['한진'],
    trackingUrl:
      'https://www.hanjin.com/kor/CMS/DeliveryMgr/WaybillResult.do?mCode=MN038&schLang=KR&wblnumText2=',
  },
  lotte: {
    names: { en: 'Lotte Global Logistics', ko: '롯데택배' },
    aliases: ['롯데', '롯데글로벌로지스'],
    trackingUrl: 'https://www.lotteglogis.com/home/reservation/tracking/linkView?InvNo=',
  },
  koreaPost: {
    names: { en: 'Korea Post', ko: '우체국택배' },
    aliases: ['우체국', 'epost'],
    trackingUrl: 'https://service.epost.go.kr/trace.RetrieveDomRigiTraceList.comm?sid1=',
  },
  logen: {
    names: { en: 'Logen', ko: '로젠택배' },
    aliases: ['로젠'],
    trackingUrl: 'https://www.ilogen.com/web/personal/trace/',
  },
};

export const CARRIER_IDS = Object.keys(CARRIERS);

export function getCarrierName(carrierId, language) {
  return CARRIERS[carrierId].names[language];
}

export function getTrackingUrl({ carrier, trackingNumber }) {
  return CARRIERS[carrier].trackingUrl + encodeURIComponent(trackingNumber);
}

/** Returns the id of the carrier that `text` names, in any language or case, or null. */
export function findCarrierId(text) {
  const normalizedText = normalizeSearchText(text);
  const carrierId = CARRIER_IDS.find((id) => {
    const { names, aliases } = CARRIERS[id];
    return [id, names.en, names.ko, ...aliases].map(normalizeSearchText).includes(normalizedText);
  });
  return carrierId ?? null;
}
