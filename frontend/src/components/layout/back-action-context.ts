import { createContext } from 'react';

/** What a header's back button does here, or null where there is nothing to go back to. */
export const BackActionContext = createContext<(() => void) | null>(null);
