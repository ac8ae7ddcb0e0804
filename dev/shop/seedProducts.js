// The demo shop's products.
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@showcart/domain';
import { createProduct, listPhotoUrls } from '../fixtures/catalogue.js';

const PRODUCTS = JSON.parse(readFileSync(new URL('./products.json', import.meta.url), 'utf8'));

// Coprime with the product count, so "newest first" mixes the categories.
const AGE_STEP_DAYS = 19;

export function seedProducts(context) {
  return Promise.all(
    PRODUCTS.map(({ photoId, ...product }, index) => {
      const ageInDays = (index * AGE_STEP_DAYS) % PRODUCTS.length;
      return createProduct(context, {
        stock: 500,
        images: listPhotoUrls(photoId),
        createdAt: context.getNow() - ageInDays * DAY_MS,
        ...product,
      });
    }),
  );
}
