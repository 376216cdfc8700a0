import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useController, type ControllerRenderProps, type FieldValues } from 'react-hook-form';
import type { HostInstance } from 'react-native';
import { FocusInputContext } from '../inputs/focus-input-context';
import type { FieldBinding } from './field-binding';

/** For each form's `control`, the `submitCount` at which one of its inputs last took the focus. */
const focusedSubmitCounts = new WeakMap<object, number>();

interface InputController<Values extends FieldValues> extends Pick<
  ControllerRenderProps<Values>,
  'ref' | 'value' | 'onChange' | 'onBlur'
> {
  error: string | undefined;
}

/**
 * Binds an input to a form, and focuses it after a submission if it is the topmost invalid one.
 * Effects run in the sequence of the component tree, so that is the first to see the new `submitCount`.
 */
export function useInputController<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): InputController<Values> {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
    formState: { submitCount },
  } = useController({ control, name });
  const focusInput = useContext(FocusInputContext);
  const inputRef = useRef<HostInstance>(null);

  const focusIfTopmostError = useEffectEvent(() => {
    if (!error || !inputRef.current || focusedSubmitCounts.get(control) === submitCount) return;
    focusedSubmitCounts.set(control, submitCount);
    focusInput(inputRef.current);
  });
  useEffect(() => {
    // `reset` restarts the count.
    if (submitCount === 0) focusedSubmitCounts.delete(control);
    else focusIfTopmostError();
  }, [control, submitCount]);

  function attachInput(input: HostInstance | null): void {
    inputRef.current = input;
    registerInput(input);
  }

  return { ref: attachInput, value, onChange, onBlur, error: error?.message };
}
