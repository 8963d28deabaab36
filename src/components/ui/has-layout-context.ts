import { createContext } from 'react';

/** Whether a browser lays out the screen. Null where that is so only while the screen has focus. */
export const HasLayoutContext = createContext<boolean | null>(null);
