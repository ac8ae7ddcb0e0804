// Fills an empty database with the demo shop.
import { createCategories } from '../fixtures/catalogue.js';
import { seedAccounts } from './seedAccounts.js';
import { seedFeedback } from './seedFeedback.js';
import { seedProducts } from './seedProducts.js';
import { seedPromotions } from './seedPromotions.js';
import { seedRecommendations } from './seedRecommendations.js';
import { seedSales } from './seedSales.js';
import { seedSchedule } from './seedSchedule.js';

export async function seedDemoShop(context) {
  await createCategories(context);
  const products = await seedProducts(context);
  const slots = await seedSchedule(context, { products });
  await seedPromotions(context);
  const accounts = await seedAccounts(context);
  await seedSales(context, { products, slots });
  await seedFeedback(context, { products, accounts });
  await seedRecommendations(context, { products, accounts });
  return { products, slots, accounts };
}
