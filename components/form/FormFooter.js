import { Button } from '../common/Button';
import { RequestErrorBanner } from '../feedback/RequestErrorBanner';

/** A form's submit button, beneath the cause of its last failure. */
export function FormFooter({ label, form: { errorMessage, isPending, submit } }) {
  return (
    <>
      <RequestErrorBanner message={errorMessage} />
      <Button label={label} isLoading={isPending} onPress={submit} />
    </>
  );
}
