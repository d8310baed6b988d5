import fc from 'fast-check';

import { startLiveSession } from '../../store/liveSession/lifecycleThunks';
import { getEntries } from '../../store/liveSession/liveSessionModel';
import {
  selectCurrentDrill,
  selectLiveSession,
  selectSelectedZoneId,
} from '../../store/liveSession/liveSessionSelectors';
import {
  getPropertyParameters,
  liveCommandsArbitrary,
  runLiveCommand,
  startOptionsArbitrary,
} from '../support/sync/arbitraries';
import { createLocalStore } from '../support/sync/localStore';

function recountEntries(entries, getKey) {
  const totalsByKey = {};
  for (const entry of entries.filter((candidate) => getKey(candidate) !== null)) {
    totalsByKey[getKey(entry)] ??= { attempts: 0, makes: 0 };
    totalsByKey[getKey(entry)].attempts += entry.attempts;
    totalsByKey[getKey(entry)].makes += entry.makes;
  }
  return totalsByKey;
}

/** Applies command to a plain list of entries, given the zone and drill that store has selected. */
function updateExpectedEntries(entries, store, command) {
  const zoneId = store.select(selectSelectedZoneId);
  const drill = store.select(selectCurrentDrill);
  const target = { zoneId, drillId: drill?.zoneIds.includes(zoneId) ? drill.id : null };
  if (command.type === 'undo') entries.pop();
  if (zoneId === null) return;
  if (command.type === 'set') entries.push({ ...target, ...command.counts });
  if (command.type === 'shot') {
    entries.push({ ...target, attempts: 1, makes: Number(command.isMake) });
  }
}

test('totals equal a recount of the entries after any entries, drill changes and Undo', () => {
  const property = fc.property(
    startOptionsArbitrary,
    liveCommandsArbitrary,
    (options, commands) => {
      const store = createLocalStore();
      const entries = [];
      store.dispatch(startLiveSession(options));
      for (const command of commands) {
        updateExpectedEntries(entries, store, command);
        runLiveCommand(store, command);
      }

      const session = store.select(selectLiveSession);
      const { all = { attempts: 0, makes: 0 } } = recountEntries(entries, () => 'all');
      expect(getEntries(session)).toMatchObject(entries);
      expect(session.totals).toEqual(all);
      expect(session.zoneTotals).toEqual(recountEntries(entries, (entry) => entry.zoneId));
      expect(session.drillTotals).toEqual(recountEntries(entries, (entry) => entry.drillId));
    },
  );

  fc.assert(property, getPropertyParameters(100));
});
