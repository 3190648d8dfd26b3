import { createContext, useContext } from 'react';

export const LayoutContext = createContext(null);

/** Returns the result of `computeLayout` for the app's window. */
export function useLayout() {
    return useContext(LayoutContext);
}
