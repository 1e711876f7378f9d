import { createContext } from 'react';

/** Only the innermost Pressable receives a touch, so a container passes its handler down. */
export const LongPressContext = createContext<(() => void) | undefined>(undefined);
