import { createContext } from 'react';

/** True inside a tab that stays mounted while another is selected. Its order queries refresh once it is shown again. */
export const IsTabHiddenContext = createContext(false);
