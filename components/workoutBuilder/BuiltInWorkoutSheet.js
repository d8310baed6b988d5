import { Fragment } from 'react';

import { BUILT_IN_WORKOUTS, WORKOUT_CATEGORIES } from '../../constants/builtInWorkouts';
import { formatWorkoutSize } from '../../utils/workouts/workoutText';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../layout/SectionHeader';
import { BottomSheet } from '../overlay/BottomSheet';
import { WorkoutThumbnail } from '../workouts/WorkoutThumbnail';

export function BuiltInWorkoutSheet({ onSelect, onDismiss }) {
  return (
    <BottomSheet title="Built-in workouts" onDismiss={onDismiss}>
      {WORKOUT_CATEGORIES.map((category) => (
        <Fragment key={category}>
          <SectionLabel title={category} />
          <CardList>
            {BUILT_IN_WORKOUTS.filter((workout) => workout.category === category).map((workout) => (
              <ListRow
                key={workout.id}
                leading={<WorkoutThumbnail workout={workout} />}
                title={workout.name}
                subtitle={formatWorkoutSize(workout.drills)}
                hasChevron
                onPress={() => onSelect(workout)}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </BottomSheet>
  );
}
