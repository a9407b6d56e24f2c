import type { ReactNode } from 'react';
import type {
  Command,
  CommandInput,
  CommandStatus,
} from '../../../domain/command';
import type { SiteState } from '../../store/site';

export interface CommandRun {
  input: CommandInput;
  status: CommandStatus;
  reason: string | null;
  /** Null until the backend has accepted it, and when it refused. */
  command: Command | null;
}

/** What to send and how to ask for it. Every text has a default for its action. */
export interface CommandRequest {
  input: CommandInput;
  title?: string;
  /** What will change. */
  text?: string;
  extra?: ReactNode;
  confirmLabel?: string;
  danger?: boolean;
  note?: 'optional' | 'required' | 'none';
  askDirection?: boolean;
  /** In seconds; null is no limit, or one passage for an Open. */
  durations?: readonly (number | null)[];
  /** A second step asks for this name. */
  typedName?: string;
  /** What the question is about. Once that is over, the question closes unanswered. */
  lastsWhile?: (site: SiteState) => boolean;
  doneText?: string;
  onEnd?: (run: CommandRun) => void;
}

export interface CommandFlowState {
  /** Confirms, then sends. */
  ask: (request: CommandRequest) => void;
  /** For a screen that is its own confirmation. Never rejects. */
  send: (request: CommandRequest) => Promise<CommandRun>;
  /** The request whose confirmation is open. */
  asking: CommandRequest | null;
  cancel: () => void;
  run: (CommandRun & { serial: number; doneText?: string }) | null;
  pending: boolean;
  dismiss: () => void;
}
