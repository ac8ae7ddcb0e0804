// The phone app's platform-free modules. They must not import React Native or use the "@/" alias.
export { useForm } from '../../src/hooks/useForm.js';
export { useFormat } from '../../src/hooks/useFormat.js';
export { useIsOnline } from '../../src/hooks/useIsOnline.js';
export { createBackend } from '../../src/services/backend.js';
export {
  CATEGORIES_SOURCE,
  getProductSource,
  getScheduleDaySource,
} from '../../src/services/catalogue.js';
export { buildSignedUrlsQuery } from '../../src/services/media.js';
export { watchOnlineState } from '../../src/services/onlineState.js';
export { createQueryCache } from '../../src/services/queryCache.js';
export { fetchServerStatus } from '../../src/services/serverStatus.js';
export { darkColors, lightColors, shadows } from '../../src/theme/colors.js';
export { ORDER_STATUS_TONES } from '../../src/theme/orderStatusTones.js';
