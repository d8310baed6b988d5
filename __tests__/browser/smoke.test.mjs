// Jest reaches Firestore over gRPC. This test covers WebChannel, which phones and browsers use.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { AppDriver } from '../../dev/automation/AppDriver.mjs';
import { launchBrowser } from '../../dev/automation/browser.mjs';
import { findControl } from '../../dev/automation/locators.mjs';
import { buildPreviewBundle } from '../../dev/automation/previewFiles.mjs';
import { ensureEmulators } from '../../dev/scripts/emulators.mjs';
import { ensureMetro } from '../../dev/scripts/metro.mjs';
import { stopProcesses, waitUntil } from '../../dev/scripts/processes.mjs';
import { auth, firestore } from '../../dev/seed/admin.mjs';

const UPLOAD_TIMEOUT_MS = 60_000;

// Fractions of the court's size. They miss the zones' buttons, so geometry decides the zone.
const TOP_THREE_POINT = { x: 0.39, y: 0.75 };
const LEFT_CORNER_THREE_POINT = { x: 0.06, y: 0.26 };

async function tapCourt(app, { x, y }) {
  const court = app.page.getByTestId('court-surface').filter({ visible: true });
  const { width, height } = await court.boundingBox();
  await court.tap({ position: { x: x * width, y: y * height } });
}

/** Resolves to the new account's user id. */
async function createAccount(app) {
  await app.tap('Continue with Google');
  await app.tap('New account');
  await app.fill('Display name', 'Jordan');
  const email = await app.page.getByRole('textbox', { name: 'Contact e-mail' }).inputValue();
  await app.tap('Continue');
  return (await auth.getUserByEmail(email)).uid;
}

async function logSession(app) {
  await app.tap('Start Free Session');
  await tapCourt(app, TOP_THREE_POINT);
  await app.tap('Make');
  await app.tap('Miss');
  await app.tap('Make');

  await app.tap('Set');
  await tapCourt(app, LEFT_CORNER_THREE_POINT);
  await app.fill('Attempts', '10');
  await app.fill('Makes', '7');
  await app.tap('Save set');

  await app.tap('Finish');
  await app.tap('Done');
}

async function readControlLabel(app, name) {
  return (await findControl(app.page, name)).getAttribute('aria-label');
}

async function waitForDocuments(query) {
  await waitUntil(async () => !(await query.get()).empty, 'the upload', UPLOAD_TIMEOUT_MS);
  return (await query.get()).docs;
}

describe("a new player's first session in Chromium", () => {
  const app = new AppDriver();
  let browser;
  let sessionsQuery;

  before(async () => {
    browser = await launchBrowser();
    await Promise.all([ensureEmulators(), ensureMetro().then(buildPreviewBundle)]);
    await app.open(browser, { viewport: { width: 390, height: 844 }, hasTouch: true });
    await app.launch();

    const userId = await createAccount(app);
    sessionsQuery = firestore.collection('sessions').where('userId', '==', userId);
    await logSession(app);
  });

  after(async () => {
    await browser?.close();
    await firestore.terminate();
    await stopProcesses();
  });

  test('is listed in History', async () => {
    await app.tap('History');

    assert.match(await readControlLabel(app, 'Free session'), /9 of 13, 69\.2%/);
  });

  test('is on the heat map', async () => {
    await app.tap('Stats');

    assert.equal(await readControlLabel(app, 'Top 3'), 'Top 3, 2 of 3, low sample');
    assert.equal(await readControlLabel(app, 'Left corner 3'), 'Left corner 3, 7 of 10, 70.0%');
  });

  test('is in Firestore once, with its zone totals', async () => {
    const sessions = await waitForDocuments(sessionsQuery);

    assert.deepEqual(
      sessions.map((session) => session.get('zoneTotals')),
      [{ 9: { attempts: 10, makes: 7 }, 11: { attempts: 3, makes: 2 } }],
    );
  });

  test('has its entries in Firestore', async () => {
    const [session] = await waitForDocuments(sessionsQuery);
    const shots = await waitForDocuments(
      session.ref.collection('shots').orderBy('loggedAt').select('zoneId', 'mode', 'makes'),
    );

    assert.deepEqual(
      shots.map((shot) => shot.data()),
      [
        { zoneId: 11, mode: 'single', makes: 1 },
        { zoneId: 11, mode: 'single', makes: 0 },
        { zoneId: 11, mode: 'single', makes: 1 },
        { zoneId: 9, mode: 'set', makes: 7 },
      ],
    );
  });

  test('is followed by a second one, although its request gets no answer', async () => {
    await app.tap('Home');
    app.requestFaults.dropNextRequest('uploads');

    await logSession(app);

    const [session] = await waitForDocuments(sessionsQuery.offset(1));
    assert.equal(session.get('attempts'), 13);
  });

  test('causes no console warning or error', () => {
    assert.deepEqual(app.consoleProblems, []);
  });
});
