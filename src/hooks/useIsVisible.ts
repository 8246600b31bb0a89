import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

/** False inside a pager's page that is mounted but not selected. */
export const PageSelectedContext = createContext(true);

/** Whether the caller's screen is focused and, inside a pager, its page is selected. */
export function useIsVisible(): boolean {
  const pageSelected = use(PageSelectedContext);
  return useIsFocused() && pageSelected;
}
