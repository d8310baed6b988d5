import { COLORS } from '../../constants/theme';
import { formatQuantity } from '../../utils/format';
import { CompletionCount } from '../assignments/CompletionCount';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { isStale, STALE_DATA_MESSAGE } from '../feedback/RemoteStatus';

function getSubtitle({ completion, status }) {
  if (isStale(status)) return STALE_DATA_MESSAGE;
  if (!completion) return "Loading today's progress…";
  if (completion.workoutCount === 0) return 'Nothing due today';
  return `${formatQuantity(completion.workoutCount, 'workout')} today`;
}

/** A coached team with today's completion. onPress receives the team's id. */
export function CoachedTeamCard({ summary, onPress }) {
  const { teamId, teamName, completion } = summary;
  const { completedCount, assignedCount } = completion ?? {};
  const hasWork = assignedCount > 0;
  const subtitle = getSubtitle(summary);
  const description = hasWork
    ? `${subtitle}, ${completedCount} of ${assignedCount} done`
    : subtitle;

  return (
    <Card aria-label={`${teamName}, ${description}`} onPress={() => onPress(teamId)}>
      <CardHeading
        leading={<Avatar name={teamName} />}
        title={teamName}
        subtitle={subtitle}
        trailing={
          hasWork ? (
            <CompletionCount completedCount={completedCount} totalCount={assignedCount} />
          ) : (
            <Icon name="chevron-right" color={COLORS.textSecondary} />
          )
        }
      />
      {hasWork && <ProgressBar value={completedCount} max={assignedCount} color={COLORS.success} />}
    </Card>
  );
}
