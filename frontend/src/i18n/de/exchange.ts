import type { exchange as english } from '../en/exchange';

export const exchange: typeof english = {};
