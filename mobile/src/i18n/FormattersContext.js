// Provides the region's formatters for dates, numbers and prices.
import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

export function useFormatters() {
  return useContext(FormattersContext);
}
