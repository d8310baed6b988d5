import { COLORS } from '../../constants/theme';
import { Pill } from '../common/Pill';
import { Banner } from '../feedback/Banner';

const LOCAL_PILL = { label: 'Local', icon: 'cloud-off-outline', color: COLORS.warning };

export const UPLOAD_STATUS_PILLS = {
  synced: { label: 'Synced', icon: 'cloud-check-outline', color: COLORS.success },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', color: COLORS.warning },
  offline: LOCAL_PILL,
  unstored: LOCAL_PILL,
  rejected: { label: 'Not uploaded', icon: 'alert-circle-outline', color: COLORS.danger },
};

const BANNERS_BY_STATUS = {
  offline: { variant: 'offline', message: 'Saved on this phone. It uploads when you reconnect.' },
  unstored: {
    variant: 'error',
    message: "Your phone's storage is full. Keep Spotup open until this session has uploaded.",
  },
  rejected: {
    variant: 'error',
    message: "The server refused this session. It's still saved on this phone.",
    actionLabel: 'Retry',
  },
};

export function UploadStatusPill({ status }) {
  return <Pill {...UPLOAD_STATUS_PILLS[status]} />;
}

/** Explains why a session has not uploaded. Renders nothing when there is no problem. */
export function UploadStatusBanner({ status, onRetry }) {
  const banner = BANNERS_BY_STATUS[status];
  return banner ? <Banner {...banner} onAction={onRetry} /> : null;
}
