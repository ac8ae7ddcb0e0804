// The handlers load lazily, so that the model adds nothing to other functions' cold starts.
import { object } from 'yup';

export const callables = {
  refreshRecommendations: {
    access: 'shopper',
    schema: object(),
    options: { memory: '1GiB' },
    async handle(context, caller) {
      const { refreshRecommendations } = await import('./refreshRecommendations.js');
      return refreshRecommendations(context, caller.user);
    },
  },
};

export const jobs = {
  computeRecommendations: {
    schedule: '0 4 * * *',
    options: { memory: '4GiB', timeoutSeconds: 1800, maxInstances: 1, retryCount: 1 },
    async run(context) {
      const { computeRecommendations } = await import('./computeRecommendations.js');
      await computeRecommendations(context);
    },
  },
};
