import { useState } from 'react';

import { Button } from '../components/common/Button';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { ConfirmDialog } from '../components/overlay/ConfirmDialog';
import { DeletedSessionState } from '../components/session/DeletedSessionState';
import { SessionBreakdown } from '../components/session/SessionBreakdown';
import { SessionHeader } from '../components/session/SessionHeader';
import { UnfinishedSessionCard } from '../components/session/UnfinishedSessionCard';
import { UploadStatusBanner, UploadStatusPill } from '../components/session/UploadStatus';
import { useToast } from '../contexts/ToastContext';
import { useSession } from '../hooks/session/useSession';
import { useToday } from '../hooks/useToday';
import { formatQuantity } from '../utils/format';

function getDeletionMessage({ attempts, assignmentId }) {
  const sources = assignmentId ? "your stats and this workout's progress" : 'your stats';
  return `This removes its ${formatQuantity(attempts, 'shot')} from ${sources}. It can't be undone.`;
}

export function SessionDetailScreen({ navigation, route }) {
  const { session, earlierSessions, uploadStatus, retryUpload, keepSession, deleteSession } =
    useSession(route.params.sessionId);
  const today = useToday();
  const showToast = useToast();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const header = <NavigationBar title="Session" onBack={navigation.goBack} />;

  function confirmDelete() {
    // After the first tap of a double tap, the screen has already gone back.
    if (!navigation.isFocused()) return;
    deleteSession();
    navigation.goBack();
    showToast('Session deleted');
  }

  if (!session) {
    return (
      <Screen header={header}>
        <DeletedSessionState actionLabel="Go back" onAction={navigation.goBack} />
      </Screen>
    );
  }

  const isFinished = session.endedAt !== null;
  return (
    <Screen header={header}>
      <SessionHeader session={session} today={today}>
        {isFinished && <UploadStatusPill status={uploadStatus} />}
      </SessionHeader>
      {!isFinished && (
        <UnfinishedSessionCard onKeep={keepSession} onDelete={() => setIsConfirmingDelete(true)} />
      )}
      <UploadStatusBanner status={uploadStatus} onRetry={retryUpload} />
      <SessionBreakdown session={session} earlierSessions={earlierSessions} />
      {isFinished && (
        <Button
          label="Delete session"
          icon="trash-can-outline"
          variant="danger"
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          icon="trash-can-outline"
          title="Delete this session?"
          message={getDeletionMessage(session)}
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
