import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openLiveLink } from '../../src/shared/services/liveLink';

/** Timing only. The browser tests run the link against the real backend. */
class Socket {
  static all: Socket[] = [];
  dialledAt = Date.now();
  closed = false;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  constructor() {
    Socket.all.push(this);
  }
  close() {
    this.closed = true;
  }
  ping() {
    this.onmessage?.({
      data: JSON.stringify({ type: 'ping', now: new Date().toISOString() }),
    });
  }
}
const latest = () => Socket.all.at(-1)!;

function open() {
  const heard = {
    onMessages: vi.fn(),
    onDown: vi.fn(),
    onUnauthorized: vi.fn(),
  };
  return {
    ...heard,
    ...openLiveLink({ baseUrl: 'https://127.0.0.1', token: 'token', ...heard }),
  };
}

beforeEach(() => {
  Socket.all = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', Socket);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('a backend that stays down is tried ever more rarely, but at least every 10 s', () => {
  open();
  for (let tries = 0; tries < 12; tries += 1) {
    latest().onclose!({ code: 1006 });
    vi.advanceTimersToNextTimer();
  }
  const pauses = Socket.all
    .slice(1)
    .map((socket, index) => socket.dialledAt - Socket.all[index]!.dialledAt);
  expect(pauses[0]).toBeLessThanOrEqual(500);
  expect(Math.min(...pauses.slice(5))).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(10_000);
});

test('a phone that slept for an hour does not take its old socket for live', () => {
  const link = open();
  latest().ping();
  const heardAt = Date.now();
  vi.setSystemTime(heardAt + 3_600_000);

  link.wake();
  expect(link.onDown).toHaveBeenCalledWith(heardAt);
  expect(Socket.all.map(socket => socket.closed)).toEqual([true, false]);
});

test('a message that waited in the socket while the phone slept is not taken for news', () => {
  const link = open();
  latest().ping();
  vi.advanceTimersByTime(1000);
  vi.setSystemTime(Date.now() + 3_600_000);

  latest().ping();
  link.wake();
  expect(link.onMessages).toHaveBeenCalledOnce();
  expect(Socket.all.map(socket => socket.closed)).toEqual([true, false]);
});

test('in the background on Android, where no timer fires, messages are still handed on', () => {
  const link = open();
  for (let pings = 0; pings < 10; pings += 1) {
    latest().ping();
    vi.setSystemTime(Date.now() + 5000);
  }
  expect(link.onMessages).toHaveBeenCalledTimes(10);
});

test('a return to the foreground leaves a healthy link alone', () => {
  const link = open();
  for (let pings = 0; pings < 10; pings += 1) {
    latest().ping();
    vi.advanceTimersByTime(5000);
    link.wake();
  }
  expect(link.onDown).not.toHaveBeenCalled();
  expect(Socket.all).toHaveLength(1);
});

test('the first of 200 messages in a second is handed on at once, and the rest in batches', () => {
  const link = open();
  for (let sent = 0; sent < 200; sent += 1) {
    latest().ping();
    if (sent === 0) expect(link.onMessages).toHaveBeenCalledOnce();
    vi.advanceTimersByTime(5);
  }
  expect(link.onMessages.mock.calls.flat(2)).toHaveLength(200);
  expect(link.onMessages.mock.calls.length).toBeLessThanOrEqual(21);
});

test('a link that was stopped hands on nothing more, and never dials again', () => {
  const link = open();
  latest().ping();
  latest().ping();
  link.stop();
  vi.advanceTimersByTime(60_000);
  expect(link.onMessages).toHaveBeenCalledOnce();
  expect(Socket.all).toHaveLength(1);
});

test('a large frame is read in one task, and handed on in the next', () => {
  const link = open();
  const ping = { type: 'ping', now: new Date().toISOString() };
  latest().onmessage!({ data: JSON.stringify(Array(1000).fill(ping)) });
  expect(link.onMessages).not.toHaveBeenCalled();
  vi.advanceTimersByTime(0);
  expect(link.onMessages.mock.calls[0][0]).toHaveLength(1000);
});
