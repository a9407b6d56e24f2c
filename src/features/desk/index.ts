export { DeskHost } from './components/DeskHost';
export { DESK_WIDTH, DeskPanel } from './components/DeskPanel';
export { DeskSheet } from './components/DeskSheet';
export { NeedsBadge } from './components/NeedsBadge';
export { useDeskInView } from './hooks/listPresence';
