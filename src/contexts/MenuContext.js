import { createContext } from 'react';

/** Holds the function that opens the side menu. It is `null` on screens outside the tabs. */
export const MenuContext = createContext(null);
