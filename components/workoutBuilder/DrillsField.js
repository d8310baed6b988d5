import { useState } from 'react';
import { useController } from 'react-hook-form';

import { COLORS } from '../../constants/theme';
import { MAX_WORKOUT_DRILLS } from '../../functions/domain/limits.js';
import { sumRepTargets } from '../../functions/domain/progress.js';
import { formatQuantity } from '../../utils/format';
import { assignDrillIds, createNextDrill } from '../../utils/workoutBuilder/drillForm';
import { moveItem } from '../../utils/workoutBuilder/lists';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { IconSquare } from '../common/IconSquare';
import { ListRow } from '../common/ListRow';
import { Banner } from '../feedback/Banner';
import { FieldError } from '../form/FieldError';
import { SectionHeader } from '../layout/SectionHeader';
import { BuiltInWorkoutSheet } from './BuiltInWorkoutSheet';
import { DrillEditorSheet } from './DrillEditorSheet';
import { DrillRow } from './DrillRow';

/** The `drills` field of the workout form. onSuggestName receives a workout name for the first drills. */
export function DrillsField({ control, onSuggestName }) {
  const { field, fieldState } = useController({ control, name: 'drills' });
  const drills = field.value;
  // An editedIndex equal to drills.length adds a drill.
  const [editedIndex, setEditedIndex] = useState(null);
  const [isPickingWorkout, setIsPickingWorkout] = useState(false);

  function setDrills(nextDrills) {
    field.onChange(assignDrillIds(nextDrills));
  }

  function saveEditedDrill(drill) {
    const nextDrills = [...drills];
    nextDrills[editedIndex] = drill;
    setDrills(nextDrills);
    setEditedIndex(null);
    if (drills.length === 0) onSuggestName(drill.name);
  }

  function copyWorkout(workout) {
    setDrills(workout.drills);
    setIsPickingWorkout(false);
    onSuggestName(workout.name);
  }

  return (
    <>
      <SectionHeader
        title="Drills"
        caption={`${drills.length} of ${MAX_WORKOUT_DRILLS} · ${formatQuantity(sumRepTargets(drills), 'shot')}`}
      />
      <CardList>
        {drills.length === 0 && (
          <ListRow
            leading={<IconSquare icon="bullseye" color={COLORS.primary} />}
            title="Use a built-in workout"
            subtitle="Then change anything you like"
            hasChevron
            onPress={() => setIsPickingWorkout(true)}
          />
        )}
        {drills.map((drill, index) => (
          <DrillRow
            key={drill.id}
            drill={drill}
            onEdit={() => setEditedIndex(index)}
            onMoveUp={index > 0 ? () => setDrills(moveItem(drills, index, index - 1)) : undefined}
            onMoveDown={
              index < drills.length - 1
                ? () => setDrills(moveItem(drills, index, index + 1))
                : undefined
            }
            onRemove={() => setDrills(drills.filter((other) => other !== drill))}
          />
        ))}
      </CardList>
      {drills.length < MAX_WORKOUT_DRILLS ? (
        <Button
          label="Add drill"
          icon="plus"
          variant="dashed"
          size="medium"
          onPress={() => setEditedIndex(drills.length)}
        />
      ) : (
        <Banner variant="info" message={`A workout can have up to ${MAX_WORKOUT_DRILLS} drills`} />
      )}
      <FieldError message={fieldState.error?.message} />

      {editedIndex !== null && (
        <DrillEditorSheet
          title={editedIndex < drills.length ? 'Edit drill' : 'New drill'}
          drill={drills[editedIndex] ?? createNextDrill(drills)}
          onSave={saveEditedDrill}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
      {isPickingWorkout && (
        <BuiltInWorkoutSheet onSelect={copyWorkout} onDismiss={() => setIsPickingWorkout(false)} />
      )}
    </>
  );
}
