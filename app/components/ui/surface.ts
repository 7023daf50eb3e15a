import { createContext, use } from 'react';

/** True inside a card or a sheet, false directly on the sky. */
export const RaisedSurfaceContext = createContext(false);

/** The fill that sets a control apart from whatever lies behind it. */
export function useControlFill(): 'bg-inset' | 'bg-card' {
  return use(RaisedSurfaceContext) ? 'bg-inset' : 'bg-card';
}
