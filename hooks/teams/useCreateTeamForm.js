import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import { createTeamRequestSchema } from '../../functions/domain/requestSchemas.js';
import { teamNameSchema } from '../../functions/domain/schemas.js';
import { sendRequest } from '../../store/requestThunks';
import { useOnlineAction } from '../useOnlineAction';

const teamFormSchema = createTeamRequestSchema.pick({ name: true });

/** The form for a new team. validName is undefined while the name is invalid. onCreated receives teamId. */
export function useCreateTeamForm(onCreated) {
  const dispatch = useDispatch();
  const { createId } = useDependencies();
  // A retry must repeat its requestId, but the server ignores a new name under an old requestId.
  const [requestIdsByName] = useState(() => new Map());
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(teamFormSchema),
    defaultValues: { name: '' },
  });
  const typedName = useWatch({ control, name: 'name' });

  const { run, isPending, errorMessage } = useOnlineAction(async ({ name }) => {
    if (!requestIdsByName.has(name)) requestIdsByName.set(name, createId());
    const request = { name, requestId: requestIdsByName.get(name) };
    const { teamId } = await dispatch(sendRequest('createTeam', request));
    onCreated(teamId);
  });

  return {
    control,
    validName: teamNameSchema.safeParse(typedName).data,
    isDirty: formState.isDirty,
    isPending,
    errorMessage,
    submit: handleSubmit(run),
  };
}
