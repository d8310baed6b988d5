import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import {
  createWorkoutFormSchema,
  createWorkoutFormValues,
} from '../../utils/workoutBuilder/workoutForm';
import { useRoster } from '../teams/useRoster';
import { useToday } from '../useToday';

/** The Workout Builder's form, filled in from the optional workout and assigneeIds. */
export function useWorkoutForm({ teamId, workout, assigneeIds }) {
  const today = useToday();
  const roster = useRoster(teamId);
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: createWorkoutFormValues({ workout, assigneeIds }),
    resolver: standardSchemaResolver(createWorkoutFormSchema({ players: roster.players, today })),
  });

  function setNameIfBlank(name) {
    if (getValues('name').trim() !== '') return;
    setValue('name', name, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return { control, handleSubmit, isDirty: formState.isDirty, setNameIfBlank, roster, today };
}
