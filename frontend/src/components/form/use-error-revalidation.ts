import { useEffect, useEffectEvent } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from './field-binding';

/**
 * Validates an invalid field again when `dependency`, a value from another field, changes.
 * react-hook-form revalidates only the edited field, and its `deps` rule would also mark an untouched one.
 */
export function useErrorRevalidation<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
  dependency: string | boolean,
): void {
  const { field, fieldState } = useController(binding);
  const revalidateField = useEffectEvent(() => {
    // `onChange` runs the resolver, also for an unchanged value.
    if (fieldState.invalid) field.onChange(field.value);
  });
  useEffect(() => revalidateField(), [dependency]);
}
