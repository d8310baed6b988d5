import { COLORS } from '../../constants/theme';
import { EmptyState } from '../feedback/EmptyState';

const LOAD_ERROR = {
  icon: 'alert-circle-outline',
  color: COLORS.danger,
  title: "Couldn't load your sessions",
  actionLabel: 'Retry',
};

/** What the user is told for each history status in which no session can be loaded. */
export const HISTORY_FAILURES = {
  offline: {
    icon: 'cloud-off-outline',
    color: COLORS.warning,
    title: 'Waiting for a connection',
    message: "We'll load your sessions as soon as you reconnect.",
  },
  downloadError: { ...LOAD_ERROR, message: "The download didn't finish. Nothing has been lost." },
  readError: { ...LOAD_ERROR, message: "This phone's storage couldn't be read." },
};

/** Replaces a screen's content while it has no session. children is the state of an empty history. */
export function HistoryFallback({ status, skeleton, onRetry, children }) {
  if (status === 'complete') return children;
  const failure = HISTORY_FAILURES[status];
  return failure ? <EmptyState {...failure} onAction={onRetry} /> : skeleton;
}
