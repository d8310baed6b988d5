import { COLORS } from '../../constants/theme';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../feedback/Skeleton';
import { AssignmentCarousel } from './AssignmentCarousel';

function NoticeCard({ icon, title, message }) {
  return (
    <CardList>
      <ListRow
        leading={<IconSquare icon={icon} color={COLORS.textSecondary} />}
        title={title}
        subtitle={message}
      />
    </CardList>
  );
}

/** assignments is undefined until known. onOpen receives an assignment's id. */
export function ActiveAssignmentList({ assignments, status, today, onOpen }) {
  if (!assignments) {
    if (status === 'loading') return <Skeleton blockHeights={[89]} />;
    return (
      <NoticeCard
        icon="cloud-off-outline"
        title="Assignments aren't loaded"
        message="They appear as soon as Spotup reconnects."
      />
    );
  }
  if (assignments.length === 0) {
    return (
      <NoticeCard
        icon="clipboard-check-outline"
        title="Nothing assigned right now"
        message="Tap New Workout to assign some drills."
      />
    );
  }
  return <AssignmentCarousel assignments={assignments} today={today} onOpen={onOpen} />;
}
