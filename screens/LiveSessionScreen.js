import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../components/common/Figure';
import { Screen } from '../components/layout/Screen';
import { CompletionOverlay } from '../components/live/CompletionOverlay';
import { DiscardSessionDialog } from '../components/live/DiscardSessionDialog';
import { DoubleTapGuard } from '../components/live/DoubleTapGuard';
import { DrillPickerSheet } from '../components/live/DrillPickerSheet';
import { DrillStrip } from '../components/live/DrillStrip';
import { IdleSessionDialog } from '../components/live/IdleSessionDialog';
import { LiveCourt } from '../components/live/LiveCourt';
import { LiveHeader } from '../components/live/LiveHeader';
import { LiveNotice, LiveNoticeSheet } from '../components/live/LiveNotice';
import { CompactLiveScore, LiveScore } from '../components/live/LiveScore';
import { LiveToolbar } from '../components/live/LiveToolbar';
import { SetForm } from '../components/live/SetForm';
import { ShotButtons } from '../components/live/ShotButtons';
import { SPACING } from '../constants/theme';
import { isWorkoutComplete } from '../functions/domain/progress.js';
import { useIdlePrompt } from '../hooks/live/useIdlePrompt';
import { useKeepAwake } from '../hooks/live/useKeepAwake';
import { useLiveLayout } from '../hooks/live/useLiveLayout';
import { useLiveNotice } from '../hooks/live/useLiveNotice';
import { useLiveSession } from '../hooks/live/useLiveSession';
import { useSessionExit } from '../hooks/live/useSessionExit';
import { useSetForm } from '../hooks/live/useSetForm';
import { useShotLogger } from '../hooks/live/useShotLogger';
import { useNow } from '../hooks/useNow';
import { useToday } from '../hooks/useToday';
import { SECOND_MS } from '../utils/dates';
import { formatElapsedTime } from '../utils/format';
import { ROW_GAP } from '../utils/live/liveLayout';
import { formatStreak } from '../utils/live/liveText';

/** Its own component, so that a tick renders nothing else. */
function SessionClock({ startedAt }) {
  const now = useNow(SECOND_MS);
  const elapsedTime = formatElapsedTime(now - (startedAt ?? now));
  return <Figure role="timer" aria-label={`Time ${elapsedTime}`} value={elapsedTime} />;
}

export function LiveSessionScreen() {
  const session = useLiveSession();
  const { totals, workout, currentDrill, drillTotals, selectedZoneId, lastEntry, mode } = session;
  const { isCompact, courtWidth, controlsHeight, setFormSize } = useLiveLayout(workout !== null);
  const shotLogger = useShotLogger();
  const setForm = useSetForm({
    initialAttempts: session.lastSetAttempts,
    onSave: shotLogger.logSet,
  });
  const exit = useSessionExit();
  const idlePrompt = useIdlePrompt();
  const { notice, openedNotice, openNotice, closeNotice } = useLiveNotice();
  const today = useToday();
  const [isPickingDrill, setIsPickingDrill] = useState(false);
  useKeepAwake();

  const hasOverlay =
    isPickingDrill || openedNotice || exit.isConfirmingDiscard || idlePrompt.isOpen;
  const streakLabel = mode === 'single' ? formatStreak(session.makeStreak) : null;

  return (
    <Screen isScrollable={false}>
      <LiveHeader
        canFinish={lastEntry !== null}
        isFinishSuggested={workout !== null && isWorkoutComplete(workout.drills, drillTotals)}
        onClose={exit.leaveSession}
        onFinish={exit.finishSession}
      >
        {isCompact ? (
          <CompactLiveScore totals={totals} />
        ) : (
          <SessionClock startedAt={session.startedAt} />
        )}
      </LiveHeader>

      <View style={styles.courtArea}>
        {workout && (
          <DrillStrip
            drills={workout.drills}
            drill={currentDrill}
            drillTotals={drillTotals}
            selectedZoneId={selectedZoneId}
            isCompact={isCompact}
            onPress={() => setIsPickingDrill(true)}
          />
        )}
        {!isCompact && (
          <LiveScore totals={totals} selectedZoneId={selectedZoneId} streakLabel={streakLabel} />
        )}
        <View style={styles.court}>
          <LiveCourt
            width={courtWidth}
            zoneTotals={session.zoneTotals}
            selectedZoneId={selectedZoneId}
            targetZoneIds={currentDrill?.zoneIds}
            onZonePress={shotLogger.chooseZone}
          />
          {notice && <LiveNotice notice={notice} onPress={openNotice} />}
          {shotLogger.completion && <CompletionOverlay completion={shotLogger.completion} />}
        </View>
      </View>

      <View style={styles.controlArea}>
        <LiveToolbar
          mode={mode}
          lastEntry={lastEntry}
          onModeChange={shotLogger.chooseMode}
          onUndo={shotLogger.undoEntry}
        />
        <View style={{ height: controlsHeight }}>
          {mode === 'single' ? (
            <ShotButtons streakLabel={isCompact ? streakLabel : null} onShot={shotLogger.logShot} />
          ) : (
            <SetForm form={setForm} zoneId={selectedZoneId} size={setFormSize} />
          )}
        </View>
        {!hasOverlay && <DoubleTapGuard />}
      </View>

      {openedNotice && <LiveNoticeSheet notice={openedNotice} onDismiss={closeNotice} />}
      {isPickingDrill && workout && (
        <DrillPickerSheet
          workout={workout}
          currentDrill={currentDrill}
          drillTotals={drillTotals}
          onPick={shotLogger.chooseDrill}
          onDismiss={() => setIsPickingDrill(false)}
        />
      )}
      {exit.isConfirmingDiscard && !idlePrompt.isOpen && (
        <DiscardSessionDialog
          attempts={totals.attempts}
          onDiscard={exit.confirmDiscard}
          onCancel={exit.cancelDiscard}
        />
      )}
      {idlePrompt.isOpen && lastEntry && (
        <IdleSessionDialog
          lastLoggedAt={lastEntry.loggedAt}
          today={today}
          onFinish={exit.finishSession}
          onContinue={idlePrompt.dismissPrompt}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // An open keyboard lifts the controls, and this area is clipped to make room.
  courtArea: { flex: 1, overflow: 'hidden', gap: ROW_GAP, paddingHorizontal: SPACING.lg },
  court: { alignSelf: 'center' },
  controlArea: { gap: ROW_GAP, paddingHorizontal: SPACING.lg, paddingVertical: ROW_GAP },
});
