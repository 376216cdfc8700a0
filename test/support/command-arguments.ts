import { InvalidArgumentError } from 'commander';

export function parseInteger(text: string) {
  if (!/^\d{1,15}$/.test(text)) throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(text);
}
