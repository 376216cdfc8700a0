import { toNestErrors } from '@hookform/resolvers';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '../i18n';
import { describeIssue } from './form-validation';

/** Replaces `zodResolver`, whose error map cannot override the English messages in the domain's schemas. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      // `handleSubmit` discards errors under `root`, which would let an issue without a path pass.
      errorsByPath[issue.path.join('.') || 'form'] ??= { type: issue.code, message: describeIssue(issue) };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** Errors hold translated text, so a form that stays mounted, as on a tab, is validated in each new language. */
function useErrorTranslation<Input extends FieldValues, Output>({
  formState,
  trigger,
}: UseFormReturn<Input, unknown, Output>): void {
  const language = useLanguage();
  const errorLanguage = useRef(language);
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted && errorLanguage.current !== language) void trigger();
    errorLanguage.current = language;
  }, [language, isSubmitted, trigger]);
}

/** A react-hook-form form that validates with `schema` and reports errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues,
    // The library focuses the error that was registered first. `useInputController` focuses the topmost.
    shouldFocusError: false,
  });
  useErrorTranslation(form);
  return form;
}
