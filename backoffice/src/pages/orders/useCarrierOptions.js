import { CARRIER_IDS, getCarrierName } from '@showcart/domain';
import { useFormat } from '../../appModules.js';

export function useCarrierOptions() {
  const { language } = useFormat();
  return CARRIER_IDS.map((value) => ({ value, label: getCarrierName(value, language) }));
}
