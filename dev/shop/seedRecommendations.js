// Browsing history for the demo shop, and the lists that the real nightly job computes from it.
import { addView, buildUser, DAY_MS, EMPTY_BROWSING_HISTORY, MINUTE_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { getUserRef } from '../../functions/core/users.js';
import { computeRecommendations } from '../../functions/recommendations/computeRecommendations.js';
import { getBrowsingHistoryRef } from '../../functions/recommendations/shoppers.js';

// Products that visitors look at together. Earlier ones in a group draw more of them.
const INTEREST_GROUPS = [
  ['armchair', 'pendant-lamp', 'leather-sofa', 'bedside-table', 'console-table', 'fabric-sofa'],
  ['bonsai', 'tulips', 'orchid', 'potting-kit', 'hanging-plant', 'stone-lion'],
  ['road-bike', 'tent', 'running-shoes', 'skateboard', 'knit-sneakers'],
  ['laptop', 'keyboard', 'tablet', 'mouse', 'monitor', 'usb-cable'],
  ['instant-camera', 'rangefinder', 'tripod', 'zoom-lens', 'twin-lens-camera'],
  ['cafe-chairs', 'dining-chair', 'bar-stool', 'shell-chair', 'pendant-lamp'],
  ['succulents', 'cactus', 'aloe', 'potting-kit'],
  ['curved-monitor', 'desktop', 'hard-drive', 'keyboard'],
  ['skipping-rope', 'boxing-gloves', 'basketball', 'tennis-balls', 'trainers'],
  ['high-tops', 'canvas-sneakers', 'knit-sneakers', 'trainers'],
  ['bedside-table', 'usb-cable'],
  ['armchair', 'tablet'],
  ['basketball', 'high-tops', 'running-shoes'],
];
const VISITORS_PER_GROUP = 8;

const VIEWS_BY_LOGIN = {
  mina: ['console-table', 'orchid', 'cafe-chairs'],
  joon: ['tent', 'curved-monitor', 'road-bike', 'laptop'],
};

function buildHistory(productIds, startAt) {
  return productIds.reduce(
    (history, productId, index) => addView(history, productId, startAt + index * MINUTE_MS),
    EMPTY_BROWSING_HISTORY,
  );
}

export async function seedRecommendations(context, { accounts }) {
  const { db } = context;
  const now = context.getNow();
  const batch = db.batch();

  for (const [groupIndex, productIds] of INTEREST_GROUPS.entries()) {
    for (const visitorIndex of range(VISITORS_PER_GROUP)) {
      const userId = `visitor-${groupIndex}-${visitorIndex}`;
      const visitAt = now - (1 + (groupIndex + visitorIndex) / 4) * DAY_MS;
      batch.set(getUserRef(db, userId), buildUser({ userId, now: visitAt }));
      batch.set(
        getBrowsingHistoryRef(db, userId),
        buildHistory(productIds.slice(0, visitorIndex + 2), visitAt),
      );
    }
  }
  for (const [login, productIds] of Object.entries(VIEWS_BY_LOGIN)) {
    batch.set(
      getBrowsingHistoryRef(db, accounts[login].id),
      buildHistory(productIds, now - 3 * DAY_MS),
    );
  }

  await batch.commit();
  await computeRecommendations(context);
}
