import { createContext } from 'react';

/** Whether the name in the Screen's `hero` has scrolled out of view. */
export const HeroScrollContext = createContext(false);
