import type { Clock } from '../../domain/clock';
import type { Dial } from '../link/dial';

export interface LinkFaults {
  /** Acknowledgements leave this much later. The barrier still moves at once. */
  ackDelayMs: number;
  /** Commands never reach the hub; policies do. */
  ignoreCommands: boolean;
  /** Nothing passes in either direction, and new connections fail. */
  silent: boolean;
  /** As `silent`, but the connection closes, so that both ends know. */
  cut: boolean;
}

function messagesOf(frame: string): { type?: string }[] {
  return [JSON.parse(frame) as { type?: string }].flat();
}

/** Puts faults between an unchanged hub and its backend. `faults` may be changed at any time. */
export function withFaults(dial: Dial, faults: LinkFaults, clock: Clock): Dial {
  return listener => {
    if (faults.silent || faults.cut) {
      queueMicrotask(() => listener.closed('silenced'));
      return { send: () => undefined, close: () => undefined };
    }
    let open = true;
    // TCP loses nothing in the middle of a stream, so a connection that dropped a frame is finished.
    let broken = false;
    const passes = (): boolean => {
      broken ||= faults.silent || faults.cut;
      if (open && broken && (faults.cut || !faults.silent)) {
        close();
        listener.closed('silenced');
      }
      return open && !broken;
    };
    const close = (): void => {
      open = false;
      connection.close();
    };
    const send = (messages: unknown[]): void => {
      if (messages.length > 0 && passes())
        connection.send(JSON.stringify(messages));
    };
    const connection = dial({
      ...listener,
      received(frame) {
        if (!passes()) return;
        if (!faults.ignoreCommands) return listener.received(frame);
        listener.received(
          JSON.stringify(
            messagesOf(frame).filter(({ type }) => type !== 'command'),
          ),
        );
      },
    });
    return {
      close,
      send(frame) {
        if (faults.ackDelayMs > 0) {
          const messages = messagesOf(frame);
          const acks = messages.filter(({ type }) => type === 'ack');
          send(messages.filter(({ type }) => type !== 'ack'));
          if (acks.length > 0) clock.after(faults.ackDelayMs, () => send(acks));
        } else if (passes()) {
          connection.send(frame);
        }
      },
    };
  };
}
