import { createContext } from 'react';

/**
 * True while the app is locked. `Screen`, `Sheet` and the toast then render nothing, so a screen keeps its
 * unsaved entries in the component that renders `Screen`, never in one inside it.
 */
export const ConcealedContext = createContext(false);
