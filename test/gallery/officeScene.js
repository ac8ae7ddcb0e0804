// Builds the back office's scenes from a list of steps.
import { callAs } from '../../dev/fixtures/callAs.js';
import { readQuery } from '../../functions/core/documents.js';
import { getButton } from '../e2e/support/app.js';
import { chooseOption, getField, openBackOffice } from '../e2e/support/backOffice.js';

/** A step is a function of the scene context, or the name of a button to press. */
export function createScene(name, path, ...steps) {
  return {
    name,
    path,
    client: 'backoffice',
    user: 'operator',
    open: ({ page, ...options }) =>
      openBackOffice(page, { ...options, viewport: page.viewportSize() }),
    async prepare(sceneContext) {
      for (const step of steps) {
        if (typeof step === 'function') await step(sceneContext);
        else await getButton(sceneContext.page, step).first().click();
      }
      await sceneContext.page.mouse.move(0, 0);
    },
  };
}

export const waitForText =
  (text) =>
  ({ page }) =>
    page.getByText(text).first().waitFor({ state: 'attached' });

export const fillField =
  (label, text) =>
  ({ page }) =>
    getField(page, label).fill(text);

export const selectOption =
  (label, optionName) =>
  ({ page }) =>
    chooseOption(page, label, optionName);

export const goOffline = ({ page }) => page.context().setOffline(true);

export function readOrders(server, status) {
  return readQuery(server.db.collection('orders').where('status', '==', status));
}

export function runOperatorAction({ server, user }, action, input) {
  return callAs(server, user, 'runOperatorAction', { action, input });
}
