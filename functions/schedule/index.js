import { object } from 'yup';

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
