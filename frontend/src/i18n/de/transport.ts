import type { transport as english } from '../en/transport';

export const transport: typeof english = {};
