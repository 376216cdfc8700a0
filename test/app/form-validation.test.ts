import {
  emailSchema,
  masterIdSchema,
  newPasswordSchema,
  noteTextSchema,
  plainDateSchema,
  quantitySchema,
  RejectionError,
} from '@stammweg/domain';
import { i18n } from '@stammweg/frontend/src/i18n';
import { describeError } from '@stammweg/frontend/src/lib/error-text';
import { createDecimalSchema, describeIssue } from '@stammweg/frontend/src/lib/form-validation';
import { afterEach, describe, expect, test } from 'vitest';
import type { z } from 'zod';

function getErrorText(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input, { reportInput: true }).error?.issues.map(describeIssue)[0];
}

afterEach(async () => {
  await i18n.changeLanguage('en');
});

describe('a quantity field', () => {
  const schema = createDecimalSchema(quantitySchema);

  test.each(['12,5', '12.5', ' 12,50 '])('parses "%s" as 12.5', (text) => {
    expect(schema.parse(text)).toBe(12.5);
  });

  test.each([
    ['', 'This is required.'],
    ['twelve', 'Enter a number such as 12.5.'],
    ['1.250', '“1.250” can be read two ways. Write 1250, or use at most two decimal places.'],
    ['0', 'Enter more than 0.'],
    ['100000.01', 'Enter at most 100,000.'],
    ['0.125', 'Use at most two decimal places.'],
  ])('rejects "%s" with "%s"', (text, expectedMessage) => {
    expect(getErrorText(schema, text)).toBe(expectedMessage);
  });

  test('reports a limit in the current language', async () => {
    await i18n.changeLanguage('de');
    expect(getErrorText(schema, '100001')).toBe('Geben Sie höchstens 100.000 ein.');
  });

  test('parses empty text as emptyValue', () => {
    expect(createDecimalSchema(quantitySchema, { emptyValue: 1 }).parse(' ')).toBe(1);
  });
});

describe('describeIssue', () => {
  test.each([
    ['an empty selection', masterIdSchema, '', 'This is required.'],
    ['a null date', plainDateSchema, null, 'This is required.'],
    ['a blank e-mail address', emailSchema, '  ', 'This is required.'],
    ['a malformed e-mail address', emailSchema, 'anna@', 'Enter an e-mail address such as name@company.com.'],
    ['a short password', newPasswordSchema, 'short', 'Use at least 10 characters.'],
    ['a long note', noteTextSchema, 'x'.repeat(2_001), 'Use at most 2,000 characters.'],
  ])('describes %s', (_name, schema, input, expectedMessage) => {
    expect(getErrorText(schema, input)).toBe(expectedMessage);
  });

  test('translates a message that is a text key', () => {
    expect(getErrorText(noteTextSchema.min(1, 'common.error.noteRequired'), '')).toBe('Give a reason.');
  });
});

describe('describeError', () => {
  test('translates a rejection code', () => {
    expect(describeError(new RejectionError('alreadyTaken'))).toBe('Already taken');
  });

  test.each([new Error('SQLITE_FULL'), { code: 'codeOfNewerHub' }, { code: '' }, null])(
    'uses the general text for %o',
    (error) => {
      expect(describeError(error)).toBe('That did not work. Try again.');
    },
  );
});
