import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';

import { createTeamRequestSchema } from '../../functions/domain/requestSchemas.js';
import { teamNameSchema } from '../../functions/domain/schemas.js';
import { useIdempotentRequest } from '../useIdempotentRequest';
import { useOnlineAction } from '../useOnlineAction';

const teamFormSchema = createTeamRequestSchema.pick({ name: true });

/**
 * The form for a new team. validName is undefined while the name is invalid. onCreated receives
 * `{ teamId, storedName, submittedName }`. The names differ if an earlier request created the team.
 */
export function useCreateTeamForm(onCreated) {
  const { createDocument, isOutcomeUnknown } = useIdempotentRequest('createTeam');
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(teamFormSchema),
    defaultValues: { name: '' },
  });
  const typedName = useWatch({ control, name: 'name' });

  const { run, isPending, errorMessage } = useOnlineAction(async ({ name }) => {
    const team = await createDocument({ name });
    onCreated({ teamId: team.teamId, storedName: team.name, submittedName: name });
  });

  return {
    control,
    validName: teamNameSchema.safeParse(typedName).data,
    isDirty: formState.isDirty,
    isPending,
    isOutcomeUnknown,
    errorMessage,
    submit: handleSubmit(run),
  };
}
