import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Connects a field to a form from `useSchemaForm`. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
