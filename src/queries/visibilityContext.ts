import { createContext } from 'react';

/** False in a hidden part of a focused screen, whose database queries then wait until it is shown. */
export const VisibilityContext = createContext(true);
