import { MAX_SESSION_ENTRIES } from '../../../functions/domain/limits.js';
import {
  disableDismissalTimeouts,
  logSet,
  logShots,
  selectZone,
  startAssignedSession,
  startFreeSession,
} from '../steps/liveSession.mjs';

const MINUTE_MS = 60_000;

/** Runs in the page. Copies the live session's first stored entry until there are entryCount. */
function repeatFirstEntry(entryCount) {
  const firstKey = Object.keys(sessionStorage).find((key) => /:entry:.*:0$/.test(key));
  const entry = JSON.parse(sessionStorage.getItem(firstKey));
  for (let index = 1; index < entryCount; index += 1) {
    sessionStorage.setItem(firstKey.replace(/0$/, index), JSON.stringify({ ...entry, index }));
  }
}

/** Runs in the page. */
function corruptSecondEntry() {
  const secondKey = Object.keys(sessionStorage).find((key) => /:entry:.*:1$/.test(key));
  sessionStorage.setItem(secondKey, '{');
}

export const scenarios = {
  async free(app, seeder) {
    await startFreeSession(app, seeder);
    await app.capture('empty');
    await logShots(app, 11, ['Miss', 'Make', 'Make', 'Make']);
    await app.advanceClock(17 * MINUTE_MS);
    await app.capture('single-mode');

    await logSet(app, 9, { attempts: 20, makes: 12 });
    await logSet(app, 10, { attempts: 10, makes: 6 });
    await selectZone(app, 12);
    await app.capture('set-empty');
    await app.tap('7 makes');
    await app.capture('set-mode');
    await app.fill('Attempts', '10');
    await app.capture('set-attempts');
    await app.fill('Makes', '12');
    await app.capture('set-error');

    await app.tap('Single');
    await app.tap('Close');
    await app.capture('discard-dialog');
    await app.tap('Keep shooting');
    await app.advanceClock(45 * MINUTE_MS);
    await app.capture('idle-dialog');
  },

  async assigned(app, seeder) {
    await startAssignedSession(app, seeder);
    await app.capture('assigned-start');

    await logSet(app, 9, { attempts: 14, makes: 7 });
    await logSet(app, 13, { attempts: 5, makes: 2 });
    await logShots(app, 13, ['Make', 'Make', 'Make']);
    await app.advanceClock(8.6 * MINUTE_MS);
    // The timer shows the new time at its next tick. A small phone has no timer to wait for.
    await app.page.waitForTimeout(1000);
    await app.capture('assigned');
    await selectZone(app, 11);
    await app.capture('off-target');
    await selectZone(app, 13);
    await app.tap('Set');
    await app.fill('Attempts', '18');
    await app.tap('Done typing');
    await app.tap('9 makes');
    await app.capture('assigned-set-mode');

    await disableDismissalTimeouts(app);
    await app.tap('Save set');
    await app.capture('drill-complete');
    await app.tap('Single');
    await app.tap('Drill 2 of 2');
    await app.capture('drill-picker');
    await app.tap('Close sheet');
    await logSet(app, 8, { attempts: 19, makes: 15 });
    await logShots(app, 8, ['Make']);
    await app.capture('workout-complete');
    await selectZone(app, 8);
    await app.capture('after-completion');
  },

  async notices(app, seeder) {
    await startFreeSession(app, seeder);
    await logShots(app, 5, ['Make', 'Miss', 'Make']);
    await app.setStorageFull();
    await app.tap('Miss');
    await app.waitForText('Storage full');
    await app.capture('storage-full');
    await app.tap('Storage full');
    await app.capture('storage-full-sheet');

    await app.page.evaluate(corruptSecondEntry);
    await app.setStorageFull(false);
    await app.relaunch();
    await app.tap('Check shots');
    await app.capture('damaged-record-sheet');
  },

  async limit(app, seeder) {
    await startFreeSession(app, seeder);
    await logSet(app, 9, { attempts: 100, makes: 100 });
    await app.waitForIdle();
    await app.page.evaluate(repeatFirstEntry, MAX_SESSION_ENTRIES);
    await app.relaunch();
    await disableDismissalTimeouts(app);
    await app.waitForText('Session full');
    await app.capture('largest-numbers');
    await logShots(app, 9, ['Make']);
    await app.capture('entry-limit');
  },

  async extreme(app) {
    await app.launch('extremePlayer');
    await app.tap('Resume Wednesday');
    await app.tap(/^Drill \d+ of 20/);
    await app.capture('extreme-drill-picker');
    await app.tap('Movement threes off a double screen #120');
    await logSet(app, 6, { attempts: 100, makes: 100 });
    await app.tap('100 makes');
    await app.capture('extreme');
    await selectZone(app, 1);
    await app.capture('extreme-off-target');
  },
};
