// Builds the model from events and items. It is plain data, and holds no shopper id.
import { range } from 'es-toolkit';
import { DAY_MS } from '../../domain/index.js';
import { buildBehaviour } from './behaviour.js';
import { createCandidateSelector } from './candidates.js';
import { fitCascade } from './cascade.js';
import { TRAINING } from './constants.js';
import { buildNameIndex } from './names.js';
import { sampleEvenly } from './sampling.js';

function splitHistory(events, { startAt, endAt }) {
  const windowPurchases = events.filter(
    ({ type, at }) => type === 'purchase' && at > startAt && at <= endAt,
  );
  return {
    pastEvents: events.filter(({ at }) => at <= startAt),
    targetIds: new Set(windowPurchases.map((event) => event.itemId)),
  };
}

/** Replays the night of `window.startAt`, with the purchases in the window as the targets. */
function buildExamples(catalogue, histories, window) {
  const shoppers = histories
    .map((events) => splitHistory(events, window))
    .filter(({ pastEvents, targetIds }) => pastEvents.length > 0 && targetIds.size > 0);
  const model = {
    ...catalogue,
    ...buildBehaviour(catalogue, histories, window.startAt),
  };
  const selectCandidates = createCandidateSelector(model);
  // An item with no event yet may not have been on sale on that night.
  const isEligible = (item) => model.statistics.shopperCounts[item] > 0;

  return sampleEvenly(shoppers, TRAINING.maxShoppersPerWindow).flatMap(
    ({ pastEvents, targetIds }) => {
      const { candidates, features } = selectCandidates({
        events: pastEvents,
        now: window.startAt,
        isEligible,
      });
      // A large order counts for more than a small one, but less than in proportion.
      const targetWeight = 1 / Math.sqrt(targetIds.size);
      const targets = Float32Array.from(candidates, (item) =>
        targetIds.has(model.items[item].id) ? targetWeight : 0,
      );
      return targets.some(Boolean) ? [{ features, targets }] : [];
    },
  );
}

/** The latest windows, shortened where the whole history is short. */
function listTrainingWindows(histories, now) {
  const firstAt = histories.reduce(
    (earliest, events) => Math.min(earliest, events[0]?.at ?? now),
    now,
  );
  const lengthMs = Math.min(
    TRAINING.windowLength * DAY_MS,
    TRAINING.maxWindowShare * (now - firstAt),
  );
  return range(TRAINING.windowCount).map((index) => ({
    startAt: now - (index + 1) * lengthMs,
    endAt: now - index * lengthMs,
  }));
}

/**
 * `histories` holds each shopper's `{ itemId, type, at }` events in time order, and `items` is
 * `{ id, categoryId, name, price }`. Where nothing else separates two items, the earlier one wins.
 */
export function trainModel({ histories, items, now }) {
  const indexByItemId = new Map(items.map((item, index) => [item.id, index]));
  const catalogue = { items, indexByItemId, ...buildNameIndex(items) };
  const examples = listTrainingWindows(histories, now).flatMap((window) =>
    buildExamples(catalogue, histories, window),
  );
  const cascade = fitCascade(examples);
  return { ...catalogue, ...buildBehaviour(catalogue, histories, now), cascade };
}
