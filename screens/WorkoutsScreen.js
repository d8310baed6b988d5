import { useState } from 'react';

import { Banner } from '../components/feedback/Banner';
import { Chip, ChipRow } from '../components/form/Chip';
import { NavigationBar } from '../components/layout/NavigationBar';
import { Screen } from '../components/layout/Screen';
import { WorkoutCard } from '../components/workouts/WorkoutCard';
import { WorkoutSheet } from '../components/workouts/WorkoutSheet';
import { WORKOUT_CATEGORIES } from '../constants/builtInWorkouts';
import { usePartialHistoryNotice } from '../hooks/history/usePartialHistoryNotice';
import { useStartSession } from '../hooks/live/useStartSession';
import { useBuiltInWorkouts } from '../hooks/workouts/useBuiltInWorkouts';

const ALL_CATEGORIES = 'All';
const CATEGORIES = [ALL_CATEGORIES, ...WORKOUT_CATEGORIES];

export function WorkoutsScreen({ navigation }) {
  const { items, isHistoryLoaded } = useBuiltInWorkouts();
  const historyNotice = usePartialHistoryNotice();
  const startSession = useStartSession();
  const [selectedCategory, setSelectedCategory] = useState(ALL_CATEGORIES);
  const [openedWorkout, setOpenedWorkout] = useState(null);

  const visibleItems = items.filter(({ workout }) =>
    [ALL_CATEGORIES, workout.category].includes(selectedCategory),
  );

  function startWorkout(workout) {
    setOpenedWorkout(null);
    startSession({ workout });
  }

  return (
    <Screen header={<NavigationBar title="Workouts" onBack={navigation.goBack} />}>
      <ChipRow>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      {historyNotice && <Banner {...historyNotice} />}
      {visibleItems.map((item) => (
        <WorkoutCard
          key={item.workout.id}
          {...item}
          isHistoryLoaded={isHistoryLoaded}
          onOpen={setOpenedWorkout}
          onStart={startWorkout}
        />
      ))}
      {openedWorkout && (
        <WorkoutSheet
          workout={openedWorkout}
          onStart={startWorkout}
          onDismiss={() => setOpenedWorkout(null)}
        />
      )}
    </Screen>
  );
}
