import type { felling as english } from '../en/felling';

export const felling: typeof english = {};
