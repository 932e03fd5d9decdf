import { createContext } from 'react';

/** True inside a row until its swipe has settled. Releasing a mouse drag also emits a press. */
export const SwipeActiveContext = createContext(false);
