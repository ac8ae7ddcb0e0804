// The demo shop's reviews and inquiries. Their text is fiction, written by a model.
import { readFileSync } from 'node:fs';
import { DAY_MS, HOUR_MS, maskAuthorName, MINUTE_MS, toProductSummary } from '@showcart/domain';
import { range } from 'es-toolkit';
import { readQuery } from '../../functions/core/documents.js';
import { answerInquiry } from '../../functions/feedback/inquiries.js';
import { addPublicReview } from '../../functions/feedback/publicReview.js';
import { getReviewRecordsCollection } from '../../functions/feedback/reviews.js';
import { postInquiry, postReview, uploadMedia } from '../fixtures/feedback.js';

const REVIEWS = JSON.parse(readFileSync(new URL('./reviews.json', import.meta.url), 'utf8'));

// This product gets every review that suits it, which is more than one page.
const BESTSELLER_ID = 'leather-sofa';

const INQUIRIES = [
  {
    author: 'mina',
    productId: 'leather-sofa',
    ageMs: 4 * DAY_MS,
    text: 'We live on the 12th floor and the lift is small. Can the legs come off for delivery?',
    answer:
      'Yes, the legs unscrew, and the sofa then stands upright in a standard apartment lift. Our crew calls the day before to check, and sets it up at no charge.',
  },
  {
    author: 'mina',
    productId: 'bonsai',
    ageMs: 3 * HOUR_MS,
    text: 'Would a tree like this one be happy on a north-facing balcony through the winter?',
    hasPhoto: true,
  },
  {
    author: 'joon',
    productId: 'keyboard',
    ageMs: 6 * DAY_MS,
    text: '키캡에 한글 각인이 있나요? 맥에서도 쓸 수 있는지 궁금합니다.',
    answer:
      '네, 한글과 영문이 함께 각인되어 있어요. 뒷면 스위치로 맥과 윈도우 배열을 바꿀 수 있습니다.',
  },
  {
    author: 'joon',
    productId: 'road-bike',
    ageMs: 26 * HOUR_MS,
    text: '키가 181cm인데 프레임이 맞을까요? 페달도 포함인지 알려 주세요.',
  },
  {
    author: 'joon',
    productId: 'tent',
    ageMs: 25 * MINUTE_MS,
    text: 'Is a groundsheet included, or do I need to buy one separately?',
  },
];

function selectReviews(product, productIndex) {
  function takeFrom(pool, count) {
    if (product.id === BESTSELLER_ID) return pool;
    return range(count).map((offset) => pool[(productIndex + offset) % pool.length]);
  }
  return [
    ...(REVIEWS.byProduct[product.id] ?? []),
    ...takeFrom(REVIEWS.byCategory[product.categoryId], 2),
    ...takeFrom(REVIEWS.general, 1 + (productIndex % 3)),
  ];
}

// These reviewers have no account or order, which keeps seeding to one write batch.
function buildReviewRecords(product, productIndex, now) {
  return selectReviews(product, productIndex).map(({ rating, text, photoCount = 0 }, index) => {
    const authors = REVIEWS.authors[/\p{Script=Hangul}/u.test(text) ? 'ko' : 'en'];
    const option = product.options[index % product.options.length];
    return {
      userId: `demo-reviewer-${productIndex}-${index}`,
      orderId: `demo-order-${productIndex}-${index}`,
      authorName: maskAuthorName(authors[(productIndex + index) % authors.length]),
      productId: product.id,
      product: toProductSummary(product),
      optionId: option?.id ?? null,
      option: option ? { label: option.label, translations: option.translations } : null,
      rating,
      text,
      mediaUrls: product.images.slice(1, 1 + photoCount),
      isHidden: false,
      createdAt: now - index * 4 * DAY_MS - (productIndex + 1) * 97 * MINUTE_MS,
    };
  });
}

function seedReviews({ db, getNow }, products) {
  const batch = db.batch();
  const records = products.flatMap((product, index) =>
    buildReviewRecords(product, index, getNow()),
  );
  for (const record of records) {
    const recordRef = getReviewRecordsCollection(db).doc();
    batch.create(recordRef, record);
    addPublicReview(db, batch, { id: recordRef.id, ...record });
  }
  return batch.commit();
}

async function uploadProductPhoto(context, user, product) {
  const response = await fetch(product.images[1]);
  const body = Buffer.from(await response.arrayBuffer());
  return uploadMedia(context, user, { contentType: 'image/jpeg', body });
}

async function seedInquiry(context, { products, accounts }, inquiry) {
  const { author, productId, ageMs, text, answer, hasPhoto } = inquiry;
  const user = accounts[author];
  const product = products.find(({ id }) => id === productId);
  const askedAt = context.getNow() - ageMs;
  const mediaUrls = hasPhoto ? [await uploadProductPhoto(context, user, product)] : [];
  const inquiryId = await postInquiry({ ...context, getNow: () => askedAt }, user, {
    productId,
    text,
    mediaUrls,
  });
  if (!answer) return;
  const answerContext = { ...context, getNow: () => askedAt + HOUR_MS };
  await answerInquiry(answerContext, null, { inquiryId, answer, revision: 1 });
}

// Mina's other delivered order stays without a review, so that the form can be tried.
async function seedOwnReview(context, { accounts: { mina } }) {
  const orders = await readQuery(context.db.collection('orders').where('userId', '==', mina.id));
  const order = orders.find(
    ({ status, items }) => status === 'delivered' && items[0].productId === 'potting-kit',
  );
  await postReview(context, mina, order, {
    rating: 5,
    text: 'The snips are sharp, and the compost was enough for all five of my ferns.',
  });
}

export async function seedFeedback(context, shop) {
  await seedReviews(context, shop.products);
  await seedOwnReview(context, shop);
  for (const inquiry of INQUIRIES) await seedInquiry(context, shop, inquiry);
}
