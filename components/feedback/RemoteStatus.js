import { COLORS } from '../../constants/theme';
import { OFFLINE_MESSAGE } from '../../utils/errorMessages';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

/**
 * Replaces a screen's content while its subscription has no data: skeleton, offline or error.
 * subject names the data in a sentence, such as "your teams".
 */
export function RemoteFallback({ status, subject, skeleton, onRetry }) {
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        color={COLORS.warning}
        title={OFFLINE_MESSAGE}
        message={`We'll load ${subject} as soon as you reconnect.`}
      />
    );
  }
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        color={COLORS.danger}
        title={`Couldn't load ${subject}`}
        message="The server refused the request. Nothing has been lost."
        actionLabel="Retry"
        onAction={onRetry}
      />
    );
  }
  return skeleton;
}

/** Like RemoteFallback, as a banner for one section of a screen. children is the loading state. */
export function SectionFallback({
  status,
  offlineMessage,
  errorMessage,
  onRetry,
  style,
  children,
}) {
  if (status === 'offline') {
    return <Banner variant="offline" message={offlineMessage} style={style} />;
  }
  if (status === 'error') {
    return (
      <Banner
        variant="error"
        message={errorMessage}
        actionLabel="Retry"
        onAction={onRetry}
        style={style}
      />
    );
  }
  return children;
}

export const STALE_DATA_MESSAGE = 'Not live — reconnecting';

/** Returns whether a subscription with status has stopped receiving changes. */
export function isStale(status) {
  return status === 'offline' || status === 'error';
}

/** Appears above content that is shown but no longer updates. */
export function StaleDataBanner({ status, style }) {
  if (!isStale(status)) return null;
  return <Banner variant="offline" message={STALE_DATA_MESSAGE} style={style} />;
}
