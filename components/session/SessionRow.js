import { memo } from 'react';

import { COLORS } from '../../constants/theme';
import { formatRelativeDate, getLocalDate } from '../../utils/dates';
import { describeTotals, formatDuration, getSessionTitle } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { TotalsFigure } from '../common/TotalsFigure';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { UPLOAD_STATUS_PILLS } from './UploadStatus';

function getStatusPill(session, isUploadRejected) {
  if (isUploadRejected) return UPLOAD_STATUS_PILLS.rejected;
  if (session.endedAt === null) {
    return { label: 'Unfinished', icon: 'progress-clock', color: COLORS.assigned };
  }
  if (session.syncState === 'local') return UPLOAD_STATUS_PILLS.offline;
  return null;
}

/** One session in a list. onPress receives the session's id. */
export const SessionRow = memo(function SessionRow({
  session,
  today,
  isUploadRejected = false,
  onPress,
}) {
  const title = getSessionTitle(session);
  const date = formatRelativeDate(getLocalDate(session.startedAt), today);
  const subtitle =
    session.endedAt === null
      ? date
      : `${date} · ${formatDuration(session.endedAt - session.startedAt)}`;
  const statusPill = getStatusPill(session, isUploadRejected);

  return (
    <ListRow
      aria-label={[title, subtitle, describeTotals(session), statusPill?.label]
        .filter(Boolean)
        .join(', ')}
      leading={<CourtThumbnail zoneTotals={session.zoneTotals} />}
      title={title}
      subtitle={subtitle}
      badge={statusPill && <Pill {...statusPill} />}
      trailing={<TotalsFigure totals={session} />}
      onPress={() => onPress(session.id)}
    />
  );
});
