export type DecimalParseResult =
  { isValid: true; value: number } | { isValid: false; reason: 'empty' | 'ambiguous' | 'notANumber' };

/** `1.250` is 1.25 in English and 1250 in German. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_FORMATS = [
  { pattern: /^-?\d{1,3}(\.\d{3})+(,\d*)?$/, groupSeparator: /\./g },
  { pattern: /^-?\d{1,3}(,\d{3})+(\.\d*)?$/, groupSeparator: /,/g },
  { pattern: /^-?\d{1,3}([\s'’]\d{3})+([.,]\d*)?$/, groupSeparator: /[\s'’]/g },
];

function parseUngrouped(text: string): DecimalParseResult {
  return { isValid: true, value: Number(text.replace(',', '.')) };
}

/** Parses a number typed with a decimal comma or point. It never guesses a thousands separator. */
export function parseDecimalInput(input: string): DecimalParseResult {
  const text = input.trim();
  if (text === '') return { isValid: false, reason: 'empty' };
  if (AMBIGUOUS_PATTERN.test(text)) return { isValid: false, reason: 'ambiguous' };
  if (UNGROUPED_PATTERN.test(text)) return parseUngrouped(text);

  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(text));
  if (!format) return { isValid: false, reason: 'notANumber' };
  return parseUngrouped(text.replace(format.groupSeparator, ''));
}
