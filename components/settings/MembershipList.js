import { COLORS } from '../../constants/theme';
import { ActionRow } from '../common/ActionRow';
import { Avatar } from '../common/Avatar';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { SectionFallback } from '../feedback/RemoteStatus';
import { Skeleton } from '../feedback/Skeleton';

function MembershipRow({ membership, onLeave, onManage }) {
  const { teamId, teamName, role } = membership;
  const isCoach = role === 'coach';
  // A coach cannot leave. The dashboard has the action that deletes the team.
  const action = isCoach
    ? { label: 'Manage', color: COLORS.primary, onPress: () => onManage(teamId) }
    : { label: 'Leave', color: COLORS.danger, onPress: () => onLeave(membership) };

  return (
    <ListRow
      leading={<Avatar name={teamName} />}
      title={teamName}
      subtitle={isCoach ? 'Coach' : 'Player'}
      trailing={<TextButton accessibilityLabel={`${action.label} ${teamName}`} {...action} />}
    />
  );
}

/** The user's teams in Settings. memberships is undefined until known. */
export function MembershipList({ memberships, status, onRetry, onJoin, onLeave, onManage }) {
  if (!memberships) {
    return (
      <SectionFallback
        status={status}
        offlineMessage="Your teams will load when you reconnect"
        errorMessage="Couldn't load your teams"
        onRetry={onRetry}
      >
        <Skeleton rowCount={1} />
      </SectionFallback>
    );
  }

  return (
    <CardList>
      {memberships.length === 0 && (
        <ActionRow
          icon="account-plus-outline"
          title="Join Team"
          subtitle="You're not on a team yet"
          hasChevron
          onPress={onJoin}
        />
      )}
      {memberships.map((membership) => (
        <MembershipRow
          key={membership.id}
          membership={membership}
          onLeave={onLeave}
          onManage={onManage}
        />
      ))}
    </CardList>
  );
}
