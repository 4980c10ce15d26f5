import { createContext } from 'react';

/** What every moving part needs: points to one unit of the drawing, and whether it may move. */
export const FaceContext = createContext({ unit: 1, lively: false });
