// Firestore clients under the security rules, one for each kind of caller.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, beforeEach } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { buildUser } from '@showcart/domain';
import { setLogLevel } from 'firebase/firestore';

const RULES_URL = new URL('../../firestore.rules', import.meta.url);

/** Before each test, the database holds only the users "owner", "other", "deleted", "operator". */
export async function createRulesEnvironment() {
  // The SDK logs each denied write, and these tests expect them.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { rules: readFileSync(RULES_URL, 'utf8') },
  });

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = db.batch();
      for (const [path, data] of Object.entries(documentsByPath)) batch.set(db.doc(path), data);
      return batch.commit();
    });
  }

  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({
      'users/owner': buildUser({ userId: 'owner', now: 0 }),
      'users/other': buildUser({ userId: 'other', now: 0 }),
      'users/deleted': { ...buildUser({ userId: 'deleted', now: 0 }), deletionRequestedAt: 1 },
      'operators/operator': { email: 'operator@example.com', grantedAt: 0 },
    });
  });
  after(() => environment.cleanup());

  return {
    seedDocuments,
    guest: environment.unauthenticatedContext().firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
    other: environment.authenticatedContext('other').firestore(),
    deleted: environment.authenticatedContext('deleted').firestore(),
    operator: environment.authenticatedContext('operator').firestore(),
  };
}
