import { Fragment } from 'react';

import { BUILT_IN_WORKOUTS } from '../../constants/builtInWorkouts';
import { formatWorkoutSize } from '../../utils/assignments/labels';
import { WorkoutThumbnail } from '../assignments/WorkoutThumbnail';
import { CardList } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../layout/SectionHeader';
import { BottomSheet } from '../overlay/BottomSheet';

const CATEGORIES = [...new Set(BUILT_IN_WORKOUTS.map((workout) => workout.category))];

export function BuiltInWorkoutSheet({ onSelect, onDismiss }) {
  return (
    <BottomSheet title="Built-in workouts" onDismiss={onDismiss}>
      {CATEGORIES.map((category) => (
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
