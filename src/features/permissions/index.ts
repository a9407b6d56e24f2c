import type { ScreenEntry } from '../../shared/types/navigation';
export const permissionsScreens: ScreenEntry[] = [];
