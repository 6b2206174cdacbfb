import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `Screen` so that `view` is at its top. Null outside a `Screen`. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
