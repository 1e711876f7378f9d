import { createContext } from 'react';

/** The bottom safe-area inset that a Screen leaves for its scrolling content to pad. */
export const BottomInsetContext = createContext(0);
