export { CommandButtons } from './components/CommandButtons';
export { CommandDialog } from './components/CommandDialog';
export { CommandFlow } from './components/CommandFlow';
export { CommandProgress } from './components/CommandProgress';
export { OutstandingCommandCard } from './components/OutstandingCommandCard';
export { useDismissCommand, useOutstandingCommands } from './api/commands';
export { StateBadge } from './components/StateBadge';
export { StateDisc } from './components/StateDisc';
export { useCommandFlow } from './api/useCommandFlow';
export { useCommandGate } from './hooks/useCommandGate';
export { useOpenUnderLock } from './hooks/useOpenUnderLock';
export type { CommandFlowState, CommandRequest } from './types';
export { commandReasonText } from './utils/commandWords';
export {
  isPassedOnFoot,
  stateTone,
  stateWord,
  typeWord,
} from './utils/stateLook';
