import { object } from 'yup';
import { publishPendingDays } from './scheduleTransaction.js';

export const callables = {
  // The app's clock offset, its connectivity probe and the optional services, in one call.
  getServerStatus: {
    access: 'public',
    schema: object(),
    handle: ({ getNow, sms, mediaStorage }) => ({
      now: getNow(),
      isSmsEnabled: sms !== null,
      isMediaEnabled: mediaStorage !== null,
    }),
  },
};

export const jobs = {
  publishPendingDays: { schedule: '* * * * *', run: publishPendingDays },
};
