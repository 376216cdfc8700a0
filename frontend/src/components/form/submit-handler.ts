import type { FieldErrors, FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { hideToast, showInvalidFormToast } from '../overlays/toast-store';

/** For a form whose invalid field may be off screen. A valid submission hides the toast of an earlier one. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  onValid: (values: Output) => Promise<void>,
  onInvalid: (errors: FieldErrors<Values>) => void = showInvalidFormToast,
): () => Promise<void> {
  return handleSubmit((values) => {
    hideToast();
    return onValid(values);
  }, onInvalid);
}
