// The database states that scenes are captured on. Each resolves to `{ accounts, products, slots }`.
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { PROJECT_ID } from '../../dev/addresses.js';
import { createOperator, createShopper } from '../../dev/fixtures/accounts.js';
import { seedDemoShop } from '../../dev/shop/seedDemoShop.js';
import { TEST_LOGINS } from '../../dev/shop/testLogins.js';
import { clearEmulators } from '../../dev/stack/emulators.js';

const PRODUCT_RULES = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

// Only what keeps a client signed in and online stays readable, so every other load fails.
const SESSION_ONLY_RULES = `rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} { allow get: if true; }
    match /operators/{userId} { allow get: if true; }
    match /storefront/categories { allow get: if true; }
  }
}`;

async function loadRules(rules) {
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { rules },
  });
  await environment.cleanup();
}

async function seedEmptyShop(server) {
  const mina = await createShopper(server, {
    email: TEST_LOGINS.mina.email,
    defaultAddressId: null,
  });
  await server.db.doc(`users/${mina.id}/addresses/home`).delete();
  const operator = await createOperator(server, { email: TEST_LOGINS.operator.email });
  return { accounts: { mina, operator }, products: [], slots: [] };
}

const SHOP_STATES = {
  demo: { seedShop: seedDemoShop, rules: PRODUCT_RULES },
  empty: { seedShop: seedEmptyShop, rules: PRODUCT_RULES },
  unreadable: { seedShop: seedEmptyShop, rules: SESSION_ONLY_RULES },
};

export async function runWithShopState(server, stateName, captureScenes) {
  const { seedShop, rules } = SHOP_STATES[stateName];
  await clearEmulators();
  await loadRules(rules);
  try {
    await captureScenes(await seedShop(server));
  } finally {
    await loadRules(PRODUCT_RULES);
  }
}
