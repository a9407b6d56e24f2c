import type { Cancel } from '../../../domain/clock';
import { readFrame } from '../../../domain/frames';
import { LIVE_UNAUTHORIZED, liveMessage } from '../../../domain/liveMessages';
import type { LiveMessage } from '../../../domain/liveMessages';
import { SECOND, SILENT_AFTER_MS } from '../../../domain/time';

/** Short of the limit, so that the banner is on screen by then. */
const GIVE_UP_AFTER_MS = SILENT_AFTER_MS - 2 * SECOND;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10 * SECOND;
/** A lone change shows at once; a stream of them renders at most this often. */
const BATCH_MS = 50;
/** Reading this many characters is work enough for one task, so rendering gets the next. */
const LARGE_FRAME = 20_000;

interface LiveLinkOptions {
  baseUrl: string;
  token: string;
  onMessages: (messages: LiveMessage[]) => void;
  /** `heardAt` is by the device's clock, and null if nothing was ever heard. */
  onDown: (heardAt: number | null) => void;
  onUnauthorized: () => void;
}

export interface LiveLink {
  /** Checks the link now, because timers stand still while a phone sleeps. */
  wake: () => void;
  stop: () => void;
}

function after(ms: number, run: () => void): Cancel {
  const timer = setTimeout(run, ms);
  return () => clearTimeout(timer);
}

export function openLiveLink(options: LiveLinkOptions): LiveLink {
  let socket: WebSocket | null = null;
  let heardAt: number | null = null;
  let dialledAt = 0;
  let deliveredAt = 0;
  let failures = 0;
  let waiting: LiveMessage[] = [];
  let cancelBatch: Cancel | null = null;
  /** The watch for silence while there is a socket, and the next try while there is none. */
  let cancelTimer: Cancel | null = null;

  function setTimer(ms: number, run: () => void): void {
    cancelTimer?.();
    cancelTimer = after(ms, run);
  }

  function dial(): void {
    const next = new WebSocket(
      `${options.baseUrl.replace(/^http/, 'ws')}/events`,
    );
    socket = next;
    dialledAt = Date.now();
    next.onopen = () =>
      next.send(JSON.stringify({ type: 'auth', token: options.token }));
    // What waited in the socket while the phone slept is no longer true.
    next.onmessage = event => (isOverdue() ? wake() : hear(String(event.data)));
    // A close follows every error.
    next.onerror = () => undefined;
    next.onclose = event =>
      event.code === LIVE_UNAUTHORIZED ? options.onUnauthorized() : drop();
    setTimer(GIVE_UP_AFTER_MS, drop);
  }

  function hear(text: string): void {
    const messages = readFrame(text, liveMessage, ({ type, cause }) =>
      console.warn(`Skipped a live message: ${type}, ${cause}`),
    );
    if (messages.length === 0) return;
    heardAt = Date.now();
    failures = 0;
    setTimer(GIVE_UP_AFTER_MS, drop);
    waiting = waiting.concat(messages);
    if (text.length > LARGE_FRAME) cancelBatch ??= after(0, deliver);
    // In the background, Android passes on messages but fires no timer.
    else if (!cancelBatch || heardAt - deliveredAt > SECOND) deliver();
  }

  function deliver(): void {
    cancelBatch?.();
    cancelBatch = null;
    if (waiting.length === 0) return;
    const batch = waiting;
    waiting = [];
    deliveredAt = Date.now();
    cancelBatch = after(BATCH_MS, deliver);
    options.onMessages(batch);
  }

  function hangUp(): void {
    cancelTimer?.();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function drop(): void {
    hangUp();
    deliver();
    options.onDown(heardAt);
    const pause = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // Spread out, so that consoles do not all return at once after a restart.
    setTimer(pause * (0.5 + Math.random() / 2), dial);
  }

  function isOverdue(): boolean {
    return Date.now() - Math.max(heardAt ?? 0, dialledAt) > GIVE_UP_AFTER_MS;
  }

  function wake(): void {
    if (socket && isOverdue()) drop();
    if (!socket) dial();
  }

  dial();
  return {
    wake,
    stop: () => {
      hangUp();
      cancelBatch?.();
    },
  };
}
