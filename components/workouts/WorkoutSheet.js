import { COLORS } from '../../constants/theme';
import { formatDrillTargets } from '../../utils/assignments/labels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { CourtThumbnail } from '../court/CourtThumbnail';
import { BottomSheet } from '../overlay/BottomSheet';

/** A built-in workout's drills and their targets. */
export function WorkoutSheet({ workout, onStart, onDismiss }) {
  return (
    <BottomSheet
      title={workout.name}
      onDismiss={onDismiss}
      footer={<Button label="Start workout" icon="play" onPress={() => onStart(workout)} />}
    >
      <AppText color={COLORS.textSecondary}>{workout.instruction}</AppText>
      <CardList>
        {workout.drills.map((drill) => (
          <ListRow
            key={drill.id}
            accessible
            leading={<CourtThumbnail zoneIds={drill.zoneIds} />}
            title={drill.name}
            subtitle={formatDrillTargets(drill)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
