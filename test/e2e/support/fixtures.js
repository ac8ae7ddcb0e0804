// Playwright's `test`, with a `server` fixture: a server context on a cleared database.
import { test as baseTest, expect } from '@playwright/test';
import { PROJECT_ID } from '../../../dev/addresses.js';
import { createCategories } from '../../../dev/fixtures/catalogue.js';
import { createDevContext } from '../../../dev/stack/devContext.js';
import { clearEmulators } from '../../../dev/stack/emulators.js';
import { listMissingIndexes } from '../../support/indexes.js';

export { expect };

export const test = baseTest.extend({
  server: [
    async ({ context }, provideFixture) => {
      const uncaughtErrors = [];
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      await clearEmulators();
      const server = createDevContext();
      await createCategories(server);
      await provideFixture(server);
      expect(uncaughtErrors).toEqual([]);
      expect(await listMissingIndexes(PROJECT_ID)).toEqual([]);
    },
    { auto: true },
  ],
});
