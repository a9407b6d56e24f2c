import { createNavigationContainerRef } from '@react-navigation/native';

/** The parameter that holds the emergency lock whose sheet is open. Any screen can have it. */
export const LOCK_PARAM = 'lock';

/** The navigator, for code that runs outside its screens. */
export const rootNavigation = createNavigationContainerRef();
