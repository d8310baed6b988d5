import { setTimeout as sleep } from 'node:timers/promises';

import { sumTotals } from '../../../functions/domain/totals';
import {
  discardLiveSession,
  finishLiveSession,
  startLiveSession,
} from '../../../store/liveSession/lifecycleThunks';
import { selectLiveSessionId } from '../../../store/liveSession/liveSessionSelectors';
import { chooseZone, logSet, undoLastEntry } from '../../../store/liveSession/loggingThunks';
import { selectAllSessions, selectSessionById } from '../../../store/sessions/sessionSelectors';
import { deleteSession, keepUnfinishedSession } from '../../../store/sessions/sessionThunks';
import { HOUR_MS } from '../../../utils/dates';
import { waitForStorage } from './localStore';
import { createLocalAssignment, startAssignment } from './sessionActions';
import { fillStorage, interruptStorageAfter, rejectWritesAndRemovals } from './storageFaults';

const DOWNLOAD_DELAY_MS = 150;
const ASSIGNMENT = createLocalAssignment([{ zoneIds: [1, 2, 3, 4, 5, 6, 7] }, {}]);

function restoreStorage(model) {
  model.restoreStorage?.();
  model.restoreStorage = null;
}

/**
 * Each command acts on a device and on the model that the device is compared with. model.sessions
 * maps each saved session's id to its entries, and model.endTimes to its endedAt. model.liveEntries
 * lists this device's live entries. model.restoreStorage is set while its storage is full.
 */
export const FAULT_COMMANDS = {
  logEntry(device, model, { isAssigned, zoneId, counts }) {
    if (device.select(selectLiveSessionId) === null) {
      if (isAssigned) startAssignment(device, ASSIGNMENT);
      else device.dispatch(startLiveSession());
    }
    device.dispatch(chooseZone(zoneId));
    device.dispatch(logSet(counts));
    model.liveEntries.push({ zoneId, ...counts });
  },

  undoEntry(device, model) {
    device.dispatch(undoLastEntry());
    model.liveEntries.pop();
  },

  finishSession(device, model) {
    const sessionId = device.dispatch(finishLiveSession());
    if (model.liveEntries.length === 0) return;
    model.sessions.set(sessionId, model.liveEntries.splice(0));
    model.endTimes.set(sessionId, device.select(selectSessionById, sessionId).endedAt);
  },

  /** The session may come back live or finished. Either way it must keep every entry. */
  async killDuringFinish(device, model, { keyCount }) {
    await FAULT_COMMANDS.freeStorage(device, model);
    const interruption = interruptStorageAfter(device.storage, keyCount);
    FAULT_COMMANDS.finishSession(device, model);
    await device.kill();
    interruption.restore();
    await device.launch();
    device.dispatch(finishLiveSession());
  },

  discardSession(device, model) {
    device.dispatch(discardLiveSession());
    model.liveEntries.length = 0;
  },

  deleteSession(device, model, { sessionIndex }) {
    const sessions = device
      .select(selectAllSessions)
      .filter(({ id, endedAt }) => model.sessions.has(id) && endedAt === model.endTimes.get(id));
    if (sessions.length === 0) return;
    const { id } = sessions[sessionIndex % sessions.length];
    device.dispatch(deleteSession(id));
    model.sessions.delete(id);
  },

  /** device finishes offline, and the other device deletes the checkpoint. The session must survive. */
  async deleteOutdatedCheckpoint(device, model, { isDeletedOffline, ...entryFields }) {
    const { otherDevice } = model;
    FAULT_COMMANDS.logEntry(device, model, { isAssigned: true, ...entryFields });
    await Promise.all([device, otherDevice].map(FAULT_COMMANDS.completeUploads));
    await sleep(DOWNLOAD_DELAY_MS);
    await device.goOffline();
    FAULT_COMMANDS.logEntry(device, model, entryFields);
    const sessionId = device.select(selectLiveSessionId);
    const { attempts } = sumTotals(model.liveEntries);
    FAULT_COMMANDS.finishSession(device, model);

    if (isDeletedOffline) await otherDevice.goOffline();
    const checkpoint = otherDevice.select(selectSessionById, sessionId);
    if (checkpoint?.attempts !== attempts) otherDevice.dispatch(deleteSession(sessionId));
  },

  keepUnfinishedSessions(device) {
    for (const { id } of device.select(selectAllSessions)) {
      device.dispatch(keepUnfinishedSession(id));
    }
  },

  async completeUploads(device) {
    await device.goOnline();
    await device.waitForUploads();
  },

  async fillStorage(device, model, { rejectsRemovals }) {
    await waitForStorage();
    const injectFault = rejectsRemovals ? rejectWritesAndRemovals : fillStorage;
    model.restoreStorage ??= injectFault(device.storage);
  },

  /** The user frees space in another app and returns. */
  async freeStorage(device, model) {
    restoreStorage(model);
    device.appState.setState('active');
    await waitForStorage();
  },

  /** Everything uploads from memory, so the next launch finds only stale records. */
  async killOnFullStorage(device, model) {
    FAULT_COMMANDS.finishSession(device, model);
    FAULT_COMMANDS.discardSession(device, model);
    await FAULT_COMMANDS.completeUploads(device);
    await device.kill();
    restoreStorage(model);
    await device.launch();

    const isSaved = model.sessions.has(device.select(selectLiveSessionId));
    device.dispatch(isSaved ? finishLiveSession() : discardLiveSession());
  },

  async relaunchApp(device, model) {
    await FAULT_COMMANDS.freeStorage(device, model);
    await device.relaunch();
  },

  goOffline: (device) => device.goOffline(),
  dropPackets: (device) => device.setFirestoreReachable(false),
  goOnline: (device) => device.goOnline(),
  changeClock: (device, model, { hourCount }) => device.clock.advance(hourCount * HOUR_MS),
  waitBriefly: (device, model, { durationMs }) => sleep(durationMs),
};
