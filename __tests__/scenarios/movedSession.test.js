/** @cloud-functions */
import { serverTimestamp } from 'firebase/firestore/lite';

import { getReplacementId } from '../../store/sessions/replacementId';
import { deleteDocument, readDocument, writeDocument } from '../support/admin';
import { createAccount, createAssignment, createPlayer, createTeam } from '../support/fixtures';
import { launchPhone } from '../support/phone';
import { finishSession, logShots } from '../support/steps/liveSession';
import { expectServerSessions } from '../support/sync/serverSessions';
import { readLiveSessionId } from '../support/sync/storedRecords';
import { waitUntil } from '../support/waitUntil';

const TOTALS = { attempts: 2, makes: 1 };
const ZONE_ROW = 'Zone 9, Left corner 3, 1 of 2, 50.0%';

let player;
let phone;
let sessionId;

/** Deletes the checkpoint as another device does. Resolves when the session has its new id. */
async function moveSession() {
  await deleteDocument(`sessions/${sessionId}`);
  await writeDocument(`users/${player.id}/deletedSessions/${sessionId}`, {
    deletedAt: serverTimestamp(),
    attempts: 1,
  });
  await phone.goOnline();
  await waitUntil(() => expectServerSessions(player, { [getReplacementId(sessionId)]: TOTALS }));
}

beforeEach(async () => {
  const team = await createTeam(await createAccount());
  player = await createPlayer(team);
  await createAssignment(team);
  phone = await launchPhone(player);
  await phone.press(/^Start Corner work/);
  await logShots(phone, 9, ['Make']);
  sessionId = await readLiveSessionId(phone, player);
  await waitUntil(() => readDocument(`sessions/${sessionId}`));
  await phone.goOffline();
  await phone.press('Miss');
  await finishSession(phone);
});

test('an open Session Summary follows its session to a new id', async () => {
  await moveSession();

  expect(phone.getByLabelText(ZONE_ROW)).toBeOnTheScreen();
});

describe('an open Session Detail', () => {
  beforeEach(async () => {
    await phone.press('Done');
    await phone.press(/^Corner work, Today.*1 of 2/);
  });

  test('follows its session to a new id', async () => {
    await moveSession();

    expect(await phone.findByText('Synced')).toBeOnTheScreen();
    expect(phone.getByLabelText(ZONE_ROW)).toBeOnTheScreen();
  });

  test('deletes its session under the new id', async () => {
    await moveSession();

    await phone.press('Delete session');
    await phone.press('Delete');

    await waitUntil(() => expectServerSessions(player, {}));
  });
});
