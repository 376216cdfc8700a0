import { parseDecimalInput, roundQuantity } from '@stammweg/domain';
import { z } from 'zod';
import { i18n, isTextKey, resolveLanguage, type TextKey } from '../i18n';
import { FORMATTERS } from './formatters';

const DECIMAL_ERROR_KEYS = {
  empty: 'common.validation.required',
  ambiguous: 'common.validation.ambiguousNumber',
  notANumber: 'common.validation.notANumber',
} satisfies Record<string, TextKey>;

/** Parses a decimal field's text, then applies `numberSchema`. Without `emptyValue` the field is required. */
export function createDecimalSchema(
  numberSchema: z.ZodType<number, number>,
  { emptyValue }: { emptyValue?: number } = {},
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => {
      const result = parseDecimalInput(text);
      if (result.isValid) return result.value;
      if (result.reason === 'empty' && emptyValue !== undefined) return emptyValue;

      const params = { text: text.trim(), digits: text.replace(/\D/g, '') };
      context.addIssue({ code: 'custom', message: DECIMAL_ERROR_KEYS[result.reason], params });
      return z.NEVER;
    })
    .pipe(numberSchema);
}

/** Returns the number in a quantity field for live totals, or 0 while its text is not a number. */
export function readQuantityText(text: string): number {
  const result = parseDecimalInput(text);
  return result.isValid ? result.value : 0;
}

function isEmptyInput(input: unknown): boolean {
  return input === null || input === undefined || input === '';
}

function getMinimumKey(issue: z.core.$ZodIssueTooSmall): TextKey {
  if (issue.origin === 'string') return 'common.validation.tooShort';
  if (issue.origin === 'array') return 'common.validation.tooFewEntries';
  return issue.inclusive ? 'common.validation.atLeast' : 'common.validation.greaterThan';
}

function getMaximumKey(issue: z.core.$ZodIssueTooBig): TextKey {
  if (issue.origin === 'string') return 'common.validation.tooLong';
  if (issue.origin === 'array') return 'common.validation.tooManyEntries';
  return issue.inclusive ? 'common.validation.atMost' : 'common.validation.lessThan';
}

function describeLimit(key: TextKey, limit: number | bigint): string {
  const { formatNumber } = FORMATTERS[resolveLanguage([i18n.language])];
  return i18n.t(key, { limit: formatNumber(Number(limit)) });
}

/**
 * Returns the users' text for an issue parsed with `reportInput`.
 * A refinement sets its own text by using a `TextKey` as `message`, and `params` for its placeholders.
 */
export function describeIssue(issue: z.core.$ZodIssue): string {
  if (isTextKey(issue.message)) {
    return i18n.t(issue.message, { replace: issue.code === 'custom' ? issue.params : undefined });
  }
  if (isEmptyInput(issue.input)) return i18n.t('common.validation.required');
  if (issue.code === 'too_small') return describeLimit(getMinimumKey(issue), issue.minimum);
  if (issue.code === 'too_big') return describeLimit(getMaximumKey(issue), issue.maximum);
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('common.validation.invalidEmail');
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return i18n.t('common.validation.wholeNumber');
  }
  if (typeof issue.input === 'number' && roundQuantity(issue.input) !== issue.input) {
    return i18n.t('common.validation.tooManyDecimals');
  }
  return i18n.t('common.validation.invalid');
}
