// The device and network adapters that the entry point hands in.
import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}
