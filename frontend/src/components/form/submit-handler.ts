import type { FieldError, FieldErrors, FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { hideToast, showInvalidFormToast, showToast } from '../overlays/toast-store';

/** An error of a whole list has no field that the form could scroll to, so the toast states it. */
function showValidationToast(errors: FieldErrors): void {
  const [listMessage] = Object.values(errors).flatMap((error) => (error as FieldError).root?.message ?? []);
  if (listMessage) showToast(listMessage, 'error');
  else showInvalidFormToast();
}

/** For a form whose invalid field may be off screen. A valid submission hides the toast of an earlier one. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  onValid: (values: Output) => Promise<void>,
  onInvalid: (errors: FieldErrors<Values>) => void = showValidationToast,
): () => Promise<void> {
  return handleSubmit((values) => {
    hideToast();
    return onValid(values);
  }, onInvalid);
}
