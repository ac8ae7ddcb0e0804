import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { scoreLists } from '../../bench/recommendations/metrics.js';
import { rankAllUsers, rankByPopularity } from '../../bench/recommendations/rankAllUsers.js';
import { generateDataSet, SHAPES } from '../../bench/recommendations/syntheticData.js';
import { tokenizeName } from '../../functions/recommendations/model/names.js';
import { fitWeights } from '../../functions/recommendations/model/ranker.js';
import { ScoreAccumulator } from '../../functions/recommendations/model/ScoreAccumulator.js';

const NOW = Date.parse('2028-01-07T04:00+09:00');

function buildEvent(itemId, ageInDays, type = 'purchase') {
  return { itemId, type, at: NOW - ageInDays * DAY_MS };
}

/** The ranked item ids of the first history's shopper. */
function rankFirstShopper(histories) {
  const itemIds = new Set(histories.flat().map((event) => event.itemId));
  const items = [...itemIds].map((id) => ({ id, categoryId: null, name: '', price: 0 }));
  return rankAllUsers({ userIds: ['first'], histories, items, now: NOW }).get('first');
}

function repeatHistory(count, events) {
  return range(count).map(() => events);
}

test('a recent co-purchase outranks a more frequent old one', () => {
  const ranking = rankFirstShopper([
    [buildEvent('tent', 1)],
    ...repeatHistory(6, [buildEvent('tent', 200), buildEvent('fan', 200)]),
    ...repeatHistory(3, [buildEvent('tent', 2), buildEvent('heater', 2)]),
    // These give both candidates the same sales, so only the co-purchases differ.
    ...repeatHistory(6, [buildEvent('heater', 200)]),
    ...repeatHistory(3, [buildEvent('fan', 2)]),
  ]);

  assert.deepEqual(ranking, ['heater', 'fan']);
});

test('of several viewed items the latest comes first', () => {
  const views = [
    buildEvent('tent', 0.3, 'view'),
    buildEvent('fan', 0.2, 'view'),
    buildEvent('lamp', 0.1, 'view'),
  ];

  assert.deepEqual(rankFirstShopper([views]), ['lamp', 'fan', 'tent']);
});

test('the ranker learns from the latest window that views do not lead to purchases', () => {
  const histories = range(200).map((index) => [
    buildEvent(`viewed-${index}`, 14, 'view'),
    buildEvent('lamp', 1),
  ]);
  const earlierSales = [[buildEvent('lamp', 300)]];

  const ranking = rankFirstShopper([
    [buildEvent('tent', 0, 'view')],
    ...earlierSales,
    ...histories,
  ]);

  assert.ok(!ranking.includes('tent'));
});

test('the ranker recovers the log odds of a single feature', () => {
  const examples = [{ features: [Float32Array.of(1, 0)], targets: Float32Array.of(3, 1) }];

  const [weight] = fitWeights({ examples, priors: [0], regularization: 1e-6 });

  assert.equal(weight.toFixed(2), Math.log(3).toFixed(2));
});

test('the ranker finds the same weight where the Hessian comes from a sample', () => {
  const examples = range(2000).map((index) => ({
    features: [Float32Array.of(1, 0)],
    targets: index % 5 === 0 ? Float32Array.of(0, 1) : Float32Array.of(1, 0),
  }));

  const [weight] = fitWeights({ examples, priors: [0], regularization: 1e-6 });

  assert.equal(weight.toFixed(2), Math.log(4).toFixed(2));
});

test('the ranker keeps the prior of a null column', () => {
  const examples = [{ features: [null, Float32Array.of(1, 0)], targets: Float32Array.of(3, 1) }];

  const [weight] = fitWeights({ examples, priors: [0.5, 0], regularization: 1 });

  assert.equal(weight, 0.5);
});

test('the ranker keeps its priors without examples', () => {
  assert.deepEqual(fitWeights({ examples: [], priors: [0.5, -1], regularization: 1 }), [0.5, -1]);
});

test('selectTop agrees with a full sort', () => {
  const valueLists = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(valueLists, fc.integer({ min: 1, max: 30 }), (values, count) => {
      const accumulator = new ScoreAccumulator(values.length);
      accumulator.addRow(
        { offsets: [0, values.length], columns: range(values.length), values },
        0,
        1,
      );
      const sortDescending = (scores) => scores.toSorted((first, second) => second - first);

      const selectedValues = Array.from(accumulator.selectTop(count), (index) => values[index]);

      assert.deepEqual(sortDescending(selectedValues), sortDescending(values).slice(0, count));
    }),
  );
});

test('Korean words are split into syllable pairs, and others are kept whole', () => {
  assert.deepEqual(tokenizeName('Running SHOES, 러닝화'), ['running', 'shoes', '러닝', '닝화']);
});

for (const shapeName of ['sparse', 'views']) {
  test(`the model beats popularity by a quarter on the "${shapeName}" shape`, () => {
    const dataSet = generateDataSet({ ...SHAPES[shapeName], userCount: 800, itemCount: 1000 });
    const getNdcg = (lists) => scoreLists(lists, dataSet.truth)['NDCG@10'];

    assert.ok(getNdcg(rankAllUsers(dataSet)) > 1.25 * getNdcg(rankByPopularity(dataSet)));
  });
}
