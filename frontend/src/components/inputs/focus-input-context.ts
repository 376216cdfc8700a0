import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Focuses an input. A scrolling container provides a function that also scrolls to it. */
export const FocusInputContext = createContext((input: HostInstance): void => input.focus());
