import { FlatList, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { formatDueDate, STATE_LABELS } from '../../utils/assignments/assignmentText';
import { formatWorkoutSize } from '../../utils/workouts/workoutText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { CardListItem } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { StatTiles } from '../common/StatTiles';
import { StaleDataBanner } from '../feedback/RemoteStatus';
import { SCREEN_PADDING } from '../layout/Screen';
import { ScreenTitle } from '../layout/ScreenTitle';
import { AssigneeCard } from './AssigneeCard';
import { TeamDrillResults } from './TeamDrillResults';

const TILE_COLORS = {
  completed: COLORS.success,
  inProgress: COLORS.primary,
  notStarted: COLORS.text,
};

function ResultsHeader({ assignment: { workout, dueDate }, results, today, status }) {
  const tiles = Object.entries(TILE_COLORS).map(([state, color]) => ({
    label: STATE_LABELS[state],
    value: results.filter((result) => result.state === state).length,
    color,
  }));
  return (
    <View style={styles.header}>
      <ScreenTitle
        title={workout.name}
        subtitle={`${formatDueDate(dueDate, today)} · ${formatWorkoutSize(workout.drills)}`}
      />
      <StaleDataBanner status={status} />
      <StatTiles tiles={tiles} />
    </View>
  );
}

function NoAssigneesCard({ includesAllPlayers }) {
  return (
    <Card>
      <CardHeading
        leading={<IconSquare icon="account-plus-outline" color={COLORS.assigned} />}
        title="No one has this workout"
        subtitle={
          includesAllPlayers
            ? 'New players get it until its due date, or for 7 days if it has none.'
            : 'The players you chose are no longer on the team.'
        }
      />
    </Card>
  );
}

/** An assignment's results, in the order of createAssigneeResults. onOpenPlayer receives a player's id. */
export function AssignmentResults({ assignment, results, today, status, onOpenPlayer }) {
  const { drills } = assignment.workout;
  const firstNotStartedIndex = results.findIndex((result) => result.state === 'notStarted');

  function renderItem({ item: result, index }) {
    if (result.state !== 'notStarted') {
      return <AssigneeCard result={result} drills={drills} today={today} onPress={onOpenPlayer} />;
    }
    return (
      <CardListItem isFirst={index === firstNotStartedIndex} isLast={index === results.length - 1}>
        <ListRow
          aria-label={`${result.displayName}, ${STATE_LABELS.notStarted}`}
          leading={<Avatar name={result.displayName} />}
          title={result.displayName}
          trailing={<Pill label={STATE_LABELS.notStarted} />}
          onPress={() => onOpenPlayer(result.playerId)}
        />
      </CardListItem>
    );
  }

  return (
    <FlatList
      data={results}
      keyExtractor={(result) => result.playerId}
      renderItem={renderItem}
      ListHeaderComponent={
        <ResultsHeader assignment={assignment} results={results} today={today} status={status} />
      }
      ListEmptyComponent={<NoAssigneesCard includesAllPlayers={assignment.includesAllPlayers} />}
      ListFooterComponent={<TeamDrillResults drills={drills} results={results} />}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={SCREEN_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
