import { launchWithHistory } from '../steps/history.mjs';
import { logShots } from '../steps/liveSession.mjs';

const SCREENS_BY_TAB = { Home: 'home', Stats: 'court-stats', History: 'history' };

/** Captures state on each tab that shows the history, once the tab shows text. */
async function captureHistoryTabs(app, state, text) {
  for (const [tab, screen] of Object.entries(SCREENS_BY_TAB)) {
    await app.tap(tab);
    await app.waitForText(text);
    await app.capture(state, { screen });
  }
}

async function logSession(app) {
  await app.tap('Start Free Session');
  await logShots(app, 11, ['Make', 'Miss', 'Make']);
  await app.tap('Finish');
  await app.tap('Done');
}

async function captureNotice(app, state, text) {
  await app.waitForText(text);
  await app.capture(state, { screen: 'home' });
  await app.tap('History');
  await app.capture(state);
}

/** Runs in the page. */
function corruptStoredSession() {
  const pageKey = Object.keys(sessionStorage).find((key) => key.includes(':history:'));
  sessionStorage.setItem(pageKey, sessionStorage.getItem(pageKey).slice(0, -1));
}

/** Runs in the page, before the app starts. */
function failStoredSessionReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.includes(':history:')) throw new Error('Injected storage read error');
    return getItem.call(this, key);
  };
}

export const scenarios = {
  async full(app) {
    await launchWithHistory(app, 'player');
    await app.tap('History');
    await app.capture('full');
    await app.goOffline();
    await app.tap('Home');
    await logSession(app);
    await app.tap('History');
    await app.capture('offline');
  },

  async empty(app, seeder) {
    await app.launch(await seeder.createUser());
    await app.tap('History');
    await app.capture('empty');
  },

  async unfinished(app, seeder) {
    const team = await seeder.createTeam(await seeder.createUser());
    const player = await seeder.createPlayer(team);
    const assignment = await seeder.createAssignment(team);
    await seeder.createSessions([
      { player, assignment, attemptLimit: 20, isOpen: true },
      { player, zoneIds: [4, 6], endedAt: seeder.getTime(-9, 18) },
    ]);
    await launchWithHistory(app, player);
    await app.tap('History');
    await app.capture('unfinished');
  },

  async rejected(app) {
    await app.failRequests('uploads');
    await launchWithHistory(app, 'player');
    await logSession(app);
    await captureNotice(app, 'upload-rejected', 'The server refused');
  },

  async storageFull(app) {
    await launchWithHistory(app, 'player');
    await app.setStorageFull();
    await logSession(app);
    await captureNotice(app, 'storage-full', 'storage is full');
  },

  async corruptRecord(app) {
    await launchWithHistory(app, 'player');
    await app.page.evaluate(corruptStoredSession);
    await app.relaunch();
    await captureNotice(app, 'damaged-record', 'is damaged');
  },

  async storageReadError(app) {
    await launchWithHistory(app, 'player');
    await app.page.addInitScript(failStoredSessionReads);
    await app.relaunch();
    await captureHistoryTabs(app, 'storage-read-error', "This phone's storage");
  },

  async firstDownload(app) {
    await app.failRequests('reads:sessions');
    await app.launch('player');
    await captureHistoryTabs(app, 'error', "Couldn't load your sessions");
    await app.restoreRequests();
    await app.hangRequests('reads:sessions');
    await app.relaunch();
    await captureHistoryTabs(app, 'loading', 'Loading');
    await app.goOffline();
    await captureHistoryTabs(app, 'offline-no-cache', 'Waiting for a connection');
    await app.tap('Home');
    await logSession(app);
    await captureHistoryTabs(app, 'offline-partial', 'Earlier sessions load');
  },

  async extreme(app) {
    await launchWithHistory(app, 'extremePlayer');
    await app.tap('History');
    await app.capture('extreme');
  },
};
