import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { profileSchema } from '../../functions/domain/schemas.js';
import { saveProfile } from '../../store/account/profile';
import { useOnlineAction } from '../useOnlineAction';

/** The form for a display name and contact e-mail. onSaved runs once the server has confirmed. */
export function useProfileForm({ displayName, email }, onSaved) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: { displayName: displayName ?? '', email: email ?? '' },
  });
  const { run, isPending, errorMessage } = useOnlineAction(async (values) => {
    await dispatch(saveProfile(values));
    onSaved?.();
  });

  return {
    control,
    isDirty: formState.isDirty,
    isPending,
    errorMessage,
    focusEmail: () => setFocus('email'),
    submit: handleSubmit(run),
  };
}
