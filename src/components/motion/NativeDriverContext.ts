import { createContext } from 'react';

/** An entry point whose runtime has no native animation module provides `false`. */
export const NativeDriverContext = createContext(true);
