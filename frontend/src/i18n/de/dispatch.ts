import type { dispatch as english } from '../en/dispatch';

export const dispatch: typeof english = {};
