import { createContext } from 'react';

/** The height of the visible toast in pixels, or 0. */
export const ToastHeightContext = createContext(0);
