import { createContext, type ReactNode } from 'react';

/** What every screen's header shows before its own actions. */
export const HeaderBadgeContext = createContext<ReactNode>(null);
