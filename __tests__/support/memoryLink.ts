import { HubSession } from '../../backend/links/hubSession';
import type { Dial } from '../../hub';
import type { TestBackend } from './backend';

/** The wire between a real hub and the real backend, with nothing delivered until `pump`. */
export class MemoryLink {
  /** Frames wait, as on a stalled TCP connection. */
  stalled = false;
  /** Dialling fails. */
  down = false;
  onSent?: (message: any) => void;
  onDelivered?: (message: any) => void;
  private queue: (() => void)[] = [];
  private hangUp?: () => void;

  constructor(
    private readonly backend: TestBackend,
    private readonly controllerId: string,
  ) {}

  get idle() {
    return this.queue.length === 0;
  }

  dial: Dial = listener => {
    let session: HubSession | undefined;
    let open = true;
    const later = (step: () => void) => this.queue.push(() => open && step());
    const hangUp = (heard = true) => {
      if (!open) return;
      open = false;
      if (heard) session?.closed();
      else this.queue.push(() => session?.closed());
      queueMicrotask(() => listener.closed('hung up'));
    };
    this.hangUp = hangUp;
    later(() => {
      if (this.down) return hangUp();
      const { context, services } = this.backend;
      session = new HubSession(
        context,
        services,
        services.connections.get(this.controllerId)!,
        {
          bufferedAmount: 0,
          pause() {},
          resume() {},
          terminate: () => hangUp(),
          send: frame => {
            const messages = [JSON.parse(frame)].flat();
            if (open) messages.forEach(message => this.onSent?.(message));
            later(() => {
              messages.forEach(message => this.onDelivered?.(message));
              listener.received(frame);
            });
          },
        },
      );
      listener.opened();
    });
    return {
      send: frame => void later(() => session?.receive(frame)),
      // A hub that gives up on a stalled link cannot tell the backend so.
      close: () => hangUp(!this.stalled),
    };
  };

  /** Whatever was on its way is lost. */
  cut() {
    this.hangUp?.();
  }

  /** Returns whether anything was delivered. */
  pump() {
    if (this.stalled || this.idle) return false;
    const steps = this.queue;
    this.queue = [];
    steps.forEach(step => step());
    return true;
  }
}
