import type { media as english } from '../en/media';

export const media: typeof english = {};
