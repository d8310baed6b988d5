import {
  selectLiveSession,
  selectWorkoutDrillTotals,
} from '../../../store/liveSession/liveSessionSelectors';
import { selectAllSessions, selectSessionById } from '../../../store/sessions/sessionSelectors';
import { selectHasCorruptRecord, selectQueue } from '../../../store/sync/syncSlice';
// Installed apps hold records like these. Every release must open the fixture unedited.
import VERSION_1_RECORDS from '../../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../../support/fakes/storage';
import { launchLocalStore } from '../../support/sync/localStore';

let store;

beforeEach(async () => {
  const storage = createMemoryStorage();
  for (const [key, text] of Object.entries(VERSION_1_RECORDS)) {
    storage.items.set(key, text);
  }
  store = await launchLocalStore({ storage, userId: 'user-1' });
});

test('accepts every record', () => {
  expect(store.select(selectHasCorruptRecord)).toBe(false);
});

test('lists the synced and unsynced sessions', () => {
  expect(store.select(selectAllSessions)).toMatchObject([
    { id: 'unsynced', attempts: 10, makes: 9, syncState: 'local' },
    { id: 'synced-assigned', attempts: 12, makes: 5, syncState: 'synced' },
    { id: 'synced-free', attempts: 13, makes: 9, syncState: 'synced' },
  ]);
});

test('decodes every field of an assigned session', () => {
  expect(store.select(selectSessionById, 'synced-assigned')).toEqual({
    id: 'synced-assigned',
    userId: 'user-1',
    teamId: 'team-1',
    assignmentId: 'assignment-1',
    workout: {
      id: 'workout-1',
      name: 'Corner work',
      drills: [
        { id: 'drill-1', name: 'Corner threes', zoneIds: [9, 13], repTarget: 20, makeTarget: 8 },
        { id: 'drill-2', name: 'Free throws', zoneIds: [8], repTarget: 10, makeTarget: null },
      ],
    },
    startedAt: Date.parse('2027-01-06T17:00Z'),
    endedAt: Date.parse('2027-01-06T17:20Z'),
    updatedAt: Date.parse('2027-01-06T17:21Z'),
    attempts: 12,
    makes: 5,
    zoneTotals: { 9: { attempts: 12, makes: 5 } },
    drillTotals: { 'drill-1': { attempts: 12, makes: 5 } },
    shared: true,
    syncState: 'synced',
  });
});

test('restores the upload queue in order', () => {
  expect(store.select(selectQueue)).toMatchObject([
    { type: 'finish', sessionId: 'unsynced', entryCount: 1 },
    { type: 'delete', sessionId: 'deleted' },
    { type: 'checkpoint', sessionId: 'live' },
  ]);
});

test('restores the live session', () => {
  expect(store.select(selectLiveSession)).toMatchObject({
    totals: { attempts: 2, makes: 1 },
    selection: { zoneId: 11, drillId: 'drill-1', mode: 'single' },
  });
  expect(store.select(selectWorkoutDrillTotals)).toEqual({ 'drill-1': { attempts: 13, makes: 6 } });
});
