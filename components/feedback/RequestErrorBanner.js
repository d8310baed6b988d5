import { OFFLINE_MESSAGE } from '../../utils/errorMessages';
import { Banner } from './Banner';

/** The cause of a failed request. Renders nothing without a message. */
export function RequestErrorBanner({ message, ...bannerProps }) {
  if (!message) return null;
  const variant = message === OFFLINE_MESSAGE ? 'offline' : 'error';
  return <Banner variant={variant} message={message} {...bannerProps} />;
}
