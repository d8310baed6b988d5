import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { useToast } from '../../contexts/ToastContext';
import { sumTotals } from '../../functions/domain/totals.js';
import {
  selectCurrentDrill,
  selectLastEntry,
  selectLiveTotals,
  selectMakeStreak,
  selectWorkoutDrillTotals,
} from '../../store/liveSession/liveSessionSelectors';
import {
  chooseDrill,
  chooseMode,
  chooseZone,
  logSet,
  logShot,
  undoLastEntry,
} from '../../store/liveSession/loggingThunks';
import { describeTotals } from '../../utils/format';
import { describeEntry, formatStreak, getOffTargetWarning } from '../../utils/live/liveText';
import { useHaptics } from '../useHaptics';
import { ENTRY_LIMIT_MESSAGE } from './useLiveNotice';

const COMPLETION_DURATION_MS = 2500;

const REFUSAL_MESSAGES = {
  noZone: 'Tap a zone on the court first',
  limitReached: ENTRY_LIMIT_MESSAGE,
  invalidCounts: 'Check the attempts and makes of this set',
};

/** Returns `{ title, totals, hint }` when outcome completed a drill or the workout, or else null. */
function createCompletion(state, outcome) {
  const drillTotals = selectWorkoutDrillTotals(state);
  if (outcome === 'workoutCompleted') {
    const totals = sumTotals(Object.values(drillTotals));
    return { title: 'Workout done!', totals, hint: 'Tap Finish to save it' };
  }
  if (outcome === 'drillCompleted') {
    const totals = drillTotals[selectLastEntry(state).drillId];
    return { title: 'Drill done', totals, hint: `Next: ${selectCurrentDrill(state).name}` };
  }
  return null;
}

function announceSentences(sentences) {
  AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join('. '));
}

function describeSessionTotal(state) {
  return `Total ${describeTotals(selectLiveTotals(state))}`;
}

/**
 * Returns the logging actions, each with its haptic and screen-reader announcement. completion is
 * set for COMPLETION_DURATION_MS after an entry completes a drill or the workout.
 */
export function useShotLogger() {
  const { dispatch, getState } = useStore();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [completion, setCompletion] = useState(null);

  useEffect(() => {
    if (!completion) return undefined;
    const timeoutId = setTimeout(() => setCompletion(null), COMPLETION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [completion]);

  /** Returns whether the entry was logged. */
  function logEntry(thunk, hapticKind) {
    const { isLogged, outcome } = dispatch(thunk);
    if (!isLogged) {
      showToast(REFUSAL_MESSAGES[outcome], 'error');
      return false;
    }

    const state = getState();
    const entry = selectLastEntry(state);
    const newCompletion = createCompletion(state, outcome);
    if (newCompletion) setCompletion(newCompletion);
    playHaptic(newCompletion ? 'drillComplete' : hapticKind);
    announceSentences([
      `Logged ${describeEntry(entry)}`,
      formatStreak(selectMakeStreak(state)),
      describeSessionTotal(state),
      outcome === 'offTarget' && getOffTargetWarning(selectCurrentDrill(state), entry.zoneId),
      newCompletion?.title,
      newCompletion?.hint,
    ]);
    return true;
  }

  function undoEntry() {
    const entry = dispatch(undoLastEntry());
    if (!entry) return;
    setCompletion(null);
    playHaptic('undo');
    announceSentences([`Removed ${describeEntry(entry)}`, describeSessionTotal(getState())]);
  }

  function changeSelection(thunk) {
    Keyboard.dismiss();
    setCompletion(null);
    dispatch(thunk);
    playHaptic('selection');
  }

  return {
    completion,
    chooseZone: (zoneId) => changeSelection(chooseZone(zoneId)),
    chooseMode: (mode) => changeSelection(chooseMode(mode)),
    chooseDrill: (drillId) => changeSelection(chooseDrill(drillId)),
    logShot: (isMake) => logEntry(logShot(isMake), isMake ? 'make' : 'miss'),
    logSet: (counts) => logEntry(logSet(counts), counts.makes > 0 ? 'make' : 'miss'),
    undoEntry,
  };
}
