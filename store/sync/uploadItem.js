import { fetchUploadedSession } from '../../services/sessions/sessionDownloads';
import {
  deleteUnchangedSession,
  endOpenSession,
  fetchTombstone,
  isTransientError,
  writeDeletion,
  writeSession,
  writeShots,
} from '../../services/sessions/sessionUploads';
import { selectSessionById } from '../sessions/sessionSelectors';
import { sessionsSaved } from '../sessions/sessionsSlice';
import { waitForResponse } from '../stalledRequests';
import { cancelSessionDeletion, resolveDeletedItem } from './deletionConflicts';
import { applyRemoteDeletions } from './remoteChanges';
import { isStaleCopy, resolveStaleCopy } from './staleCopies';
import { itemRejected, itemsRemoved, selectQueueItem } from './syncSlice';

// The SDK's work on the JavaScript thread grows with the square of a batch's size.
const SHOT_BATCH_SIZE = 50;

/** Returns the Firestore writes of item, as functions to call in order. */
function createWrites(context, item, entries) {
  const { type, sessionId, session, seenAttempts, isRestored } = item;
  // A restored session's seenAttempts is for isStaleCopy. Its own checkpoint may have fewer.
  if (type === 'delete' && seenAttempts !== undefined && !isRestored) {
    return [() => deleteUnchangedSession(context, sessionId, seenAttempts)];
  }
  if (type === 'delete') return [() => writeDeletion(context, sessionId)];
  if (type === 'keep') return [() => endOpenSession(context, session)];

  const writes = [() => writeSession(context, session)];
  for (let offset = 0; offset < entries.length; offset += SHOT_BATCH_SIZE) {
    const batchEntries = entries.slice(offset, offset + SHOT_BATCH_SIZE);
    writes.push(() => writeShots(context, sessionId, batchEntries));
  }
  return writes;
}

function confirmItem(item) {
  return (dispatch, getState, { historyStorage, unsyncedStorage }) => {
    if (item.type === 'delete') {
      dispatch(applyRemoteDeletions([item.sessionId]));
      return;
    }
    if (item.type !== 'checkpoint') {
      const session = { ...selectSessionById(getState(), item.sessionId), syncState: 'synced' };
      historyStorage.saveSessions([session]);
      unsyncedStorage.removeSessions([item]);
      dispatch(sessionsSaved([session]));
    }
    dispatch(itemsRemoved([item.sessionId]));
  };
}

function rejectItem({ type, sessionId }) {
  // The next checkpoint, or Finish, carries all of a rejected checkpoint's totals.
  return type === 'checkpoint' ? itemsRemoved([sessionId]) : itemRejected(sessionId);
}

/**
 * Sends item and records the server's answer. The thunk rejects when the item should be retried.
 * It stops without effect once signal is aborted or another item has replaced this one.
 */
export function uploadItem(item, signal) {
  return async (dispatch, getState, { firebase, userId, unsyncedStorage, waitForWrites }) => {
    const context = { firestore: firebase.firestore, userId };
    const isCurrent = () => !signal.aborted && selectQueueItem(getState(), item.sessionId) === item;
    const getResponse = (request) => dispatch(waitForResponse(request, signal));

    // Storage goes first, so that a relaunch never reopens a session that the server has finished.
    await waitForWrites();
    const entries =
      item.entries ?? (await unsyncedStorage.readEntries(item.sessionId, item.entryCount));

    // Only deleteUnchangedSession resolves to a session.
    let newerSession = null;
    try {
      const uploadedSession =
        item.isRestored && (await getResponse(fetchUploadedSession(context, item.sessionId)));
      if (uploadedSession && isStaleCopy(item, entries, uploadedSession)) {
        if (isCurrent()) dispatch(resolveStaleCopy(item, entries, uploadedSession));
        return;
      }

      for (const write of createWrites(context, item, entries)) {
        if (isCurrent()) newerSession = await getResponse(write());
      }
    } catch (error) {
      if (!isCurrent()) return;
      if (isTransientError(error)) throw error;

      // With invalid credentials this read fails too, so they never count as a rejection.
      const tombstone = await getResponse(fetchTombstone(context, item.sessionId));
      if (!isCurrent()) return;
      dispatch(tombstone ? resolveDeletedItem(item, entries, tombstone) : rejectItem(item));
      return;
    }
    if (!isCurrent()) return;
    dispatch(newerSession ? cancelSessionDeletion(newerSession) : confirmItem(item));
  };
}
