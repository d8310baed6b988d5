import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_SESSION_ENTRIES } from '../../functions/domain/limits.js';
import { selectEntryCount } from '../../store/liveSession/liveSessionSelectors';
import {
  corruptRecordNoticeDismissed,
  selectHasCorruptRecord,
  selectHasWriteFailure,
} from '../../store/sync/syncSlice';
import { formatCount } from '../../utils/format';

export const ENTRY_LIMIT_MESSAGE = `A session holds up to ${formatCount(MAX_SESSION_ENTRIES)} entries. Finish this one and start another.`;

const ENTRY_LIMIT_NOTICE = {
  label: 'Session full',
  title: 'This session is full',
  message: ENTRY_LIMIT_MESSAGE,
};
const STORAGE_FULL_NOTICE = {
  label: 'Storage full',
  title: "Your phone's storage is full",
  message:
    "Your shots still count, but they can't be saved on this phone. Keep Spotup open until this session has uploaded, or free some space.",
};
const CORRUPT_RECORD_NOTICE = {
  label: 'Check shots',
  title: 'A saved record is damaged',
  message:
    "A record on this phone couldn't be opened, so a shot may be missing. The rest are fine.",
};

function selectNotice(state) {
  if (selectHasWriteFailure(state)) return STORAGE_FULL_NOTICE;
  if (selectHasCorruptRecord(state)) return CORRUPT_RECORD_NOTICE;
  return selectEntryCount(state) >= MAX_SESSION_ENTRIES ? ENTRY_LIMIT_NOTICE : null;
}

/**
 * notice is the live session's worst current problem, as `{ label, title, message }`, or null.
 * openedNotice is the one whose explanation is on screen, or null.
 */
export function useLiveNotice() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);
  const [openedNotice, setOpenedNotice] = useState(null);

  function closeNotice() {
    if (openedNotice === CORRUPT_RECORD_NOTICE) dispatch(corruptRecordNoticeDismissed());
    setOpenedNotice(null);
  }

  return { notice, openedNotice, openNotice: () => setOpenedNotice(notice), closeNotice };
}
