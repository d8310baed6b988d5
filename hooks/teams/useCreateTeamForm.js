import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';

import { createTeamRequestSchema } from '../../functions/domain/requestSchemas.js';
import { teamNameSchema } from '../../functions/domain/schemas.js';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useOnlineAction } from '../useOnlineAction';

const teamFormSchema = createTeamRequestSchema.pick({ name: true });

/** The form for a new team. validName is undefined while the name is invalid. onCreated receives teamId. */
export function useCreateTeamForm(onCreated) {
  const createTeam = useIdempotentRequest('createTeam');
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(teamFormSchema),
    defaultValues: { name: '' },
  });
  const typedName = useWatch({ control, name: 'name' });

  const { run, isPending, errorMessage } = useOnlineAction(async ({ name }) => {
    const { teamId } = await createTeam({ name });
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
