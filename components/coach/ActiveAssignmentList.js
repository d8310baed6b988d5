import { useState } from 'react';

import { COLORS } from '../../constants/theme';
import { TeamAssignmentCard } from '../assignments/TeamAssignmentCard';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../feedback/Skeleton';

// A week of repeated workouts would otherwise push the roster far down the screen.
const COLLAPSED_ASSIGNMENT_COUNT = 4;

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
  const [isExpanded, setIsExpanded] = useState(false);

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
        title="Nothing to do right now"
        message="Tap New Workout to assign some drills."
      />
    );
  }

  const visibleAssignments = isExpanded
    ? assignments
    : assignments.slice(0, COLLAPSED_ASSIGNMENT_COUNT);
  const hiddenCount = assignments.length - visibleAssignments.length;
  return (
    <>
      {visibleAssignments.map((assignment) => (
        <TeamAssignmentCard
          key={assignment.id}
          assignment={assignment}
          today={today}
          onPress={onOpen}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="secondary"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
