import { createContext } from 'react';

/** True inside a sheet, where text fields must use the input that reports the keyboard to it. */
export const InsideSheetContext = createContext(false);
