import { COLORS } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { BottomSheet } from '../overlay/BottomSheet';
import { DrillList } from './DrillList';

/** A built-in workout's drills and their targets. */
export function WorkoutSheet({ workout, onStart, onDismiss }) {
  return (
    <BottomSheet
      title={workout.name}
      onDismiss={onDismiss}
      footer={<Button label="Start workout" icon="play" onPress={() => onStart(workout)} />}
    >
      <AppText color={COLORS.textSecondary}>{workout.instruction}</AppText>
      <DrillList drills={workout.drills} />
    </BottomSheet>
  );
}
