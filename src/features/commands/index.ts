export { CommandButtons } from './components/CommandButtons';
export { CommandDialog } from './components/CommandDialog';
export { CommandFlow } from './components/CommandFlow';
export { CommandProgress } from './components/CommandProgress';
export { STATE_TONES, StateBadge } from './components/StateBadge';
export { StateDisc } from './components/StateDisc';
export { useCommandFlow } from './hooks/useCommandFlow';
export { useCommandGate, type CommandGate } from './hooks/useCommandGate';
export type { CommandFlowState, CommandRequest, CommandRun } from './types';
export { commandReasonText } from './utils/commandWords';
export {
  stateLook,
  stateWord,
  typeWord,
  unsecuredText,
} from './utils/stateLook';
