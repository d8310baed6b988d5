import { collection, limit, query, where } from 'firebase/firestore';

import { subscribeToQuery } from '../../services/firestoreListeners';
import { createAccount, createStoredSession } from '../support/fixtures';
import { testTeardown } from '../support/teardown';
import { waitUntil } from '../support/waitUntil';

async function subscribeUntilData(sessionsQuery) {
  const observer = { onData: jest.fn(), onStale: jest.fn(), onError: jest.fn() };
  testTeardown.addCallback(subscribeToQuery(sessionsQuery, observer));
  await waitUntil(() => observer.onData.mock.calls.length > 0);
  return observer;
}

test('a connected query that overlaps another listener is not reported as stale', async () => {
  const account = await createAccount();
  await createStoredSession(account);
  const sessionsQuery = query(
    collection(account.firebase.firestore, 'sessions'),
    where('userId', '==', account.id),
  );
  await subscribeUntilData(query(sessionsQuery, limit(1)));

  const observer = await subscribeUntilData(sessionsQuery);

  expect(observer.onStale).not.toHaveBeenCalled();
});
