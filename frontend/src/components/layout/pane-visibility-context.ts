import { createContext } from 'react';

/** True inside a screen or pane that no other screen or pane covers. */
export const PaneVisibilityContext = createContext(false);
