import { useWatch, type Control, type FieldValues } from 'react-hook-form';

/** Returns all current values of the form of `control`, or else of the enclosing form. */
export function useFormValues<Values extends FieldValues, Output = Values>(
  control?: Control<Values, unknown, Output>,
): Values {
  // The form mutates its nested values, so without a copy it would compare a change with itself.
  return useWatch({ control, compute: (values: Values) => structuredClone(values) });
}
