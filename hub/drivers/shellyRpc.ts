import { createHash, randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { isIPv6, type Socket } from 'node:net';
import WebSocket from 'ws';
import { z } from 'zod';
import {
  ANSWER_MS,
  inTime,
  Refused,
  sever,
  type DeviceContext,
} from './device';
import type { ShellySettings } from './shellySettings';

const frameSchema = z.object({
  id: z.number().optional(),
  method: z.string().optional(),
  params: z.unknown().optional(),
  result: z.unknown().optional(),
  error: z.object({ code: z.number(), message: z.string() }).optional(),
});
type Frame = z.infer<typeof frameSchema>;

const challengeSchema = z.object({
  realm: z.string(),
  nonce: z.union([z.number(), z.string()]),
  nc: z.coerce.number().default(1),
});

const REFUSALS: Partial<Record<number, string>> = {
  401: 'the password is missing or wrong',
  429: 'it has seen too many sign-ins',
};

function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** One WebSocket to a Shelly of the second generation or later, one request at a time. */
export class ShellyRpc {
  private readonly socket: WebSocket;
  private readonly src = `barrier-hub-${randomUUID().slice(0, 8)}`;
  private readonly broken: AbortController = new AbortController();
  private tcp: Socket | undefined;
  private queue: Promise<unknown>;
  private awaited: { id: number; resolve(frame: Frame): void } | undefined;
  private lastId = 0;
  private challenge: z.infer<typeof challengeSchema> | undefined;

  constructor(
    private readonly settings: ShellySettings,
    private readonly context: DeviceContext,
    private readonly onStatus: (status: unknown) => void,
  ) {
    const { host, port } = settings;
    this.socket = new WebSocket(
      `ws://${isIPv6(host) ? `[${host}]` : host}:${port}/rpc`,
      {
        maxPayload: 256 * 1024,
        perMessageDeflate: false,
      },
    );
    this.socket.on('upgrade', response => (this.tcp = response.socket));
    this.socket.on('message', data => this.receive(String(data)));
    this.socket.on('error', error => this.end(error));
    this.socket.on('close', () => this.end());
    this.queue = inTime(once(this.socket, 'open'), context.clock).catch(error =>
      this.end(error),
    );
  }

  /** `onResult` runs before any later notification is handled, so that it cannot overwrite one. */
  call(
    method: string,
    params: object,
    onResult: (result: unknown) => void,
  ): Promise<void> {
    const { clock } = this.context;
    // A command that has been reported as failed must not be carried out after all.
    const deadline = clock.monotonic() + ANSWER_MS;
    // The device does not carry out a call that it refuses, so a repeat is no second pulse.
    const repeat = (): Promise<Frame> => {
      if (clock.monotonic() >= deadline) throw new Error('timed out');
      return this.exchange(method, params, onResult);
    };
    const signedIn = async (frame: Frame): Promise<Frame> => {
      if (frame.error?.code !== 401 || !this.settings.password) return frame;
      this.challenge = challengeSchema.parse(JSON.parse(frame.error.message));
      return repeat();
    };
    const done = this.queue.then(async () => {
      let { error } = await signedIn(
        await this.exchange(method, params, onResult),
      );
      // Firmware 2 may answer so, in place of a new challenge, when its nonce rotates.
      if (error?.code === 429) {
        this.challenge = undefined;
        ({ error } = await signedIn(await repeat()));
      }
      if (!error) return;
      const refusal = REFUSALS[error.code];
      throw refusal ? new Refused(refusal) : new Error(error.message);
    });
    this.queue = done.catch(() => undefined);
    return done;
  }

  end(cause: unknown = new Error('connection closed')): void {
    this.broken.abort(cause);
    sever(this.tcp);
    this.socket.terminate();
  }

  private async exchange(
    method: string,
    params: object,
    onResult: (result: unknown) => void,
  ): Promise<Frame> {
    this.broken.signal.throwIfAborted();
    const id = ++this.lastId;
    const answer = new Promise<Frame>(resolve => {
      this.awaited = {
        id,
        resolve(frame) {
          if (!frame.error) onResult(frame.result);
          resolve(frame);
        },
      };
    });
    this.socket.send(
      JSON.stringify({ id, src: this.src, method, params, auth: this.auth() }),
    );
    try {
      return await inTime(answer, this.context.clock);
    } catch (error) {
      this.end(error);
      throw error;
    }
  }

  private auth(): object | undefined {
    if (!this.challenge) return undefined;
    const { realm, nonce } = this.challenge;
    // Firmware 2 wants a rising count. Older firmware may refuse one, and then sends a new challenge.
    const nc = this.challenge.nc++;
    const cnonce = randomInt(2 ** 31);
    const ha1 = sha256(`admin:${realm}:${this.settings.password}`);
    const response = sha256(
      `${ha1}:${nonce}:${nc}:${cnonce}:auth:${sha256('dummy_method:dummy_uri')}`,
    );
    return {
      realm,
      username: 'admin',
      nonce,
      nc,
      cnonce,
      response,
      algorithm: 'SHA-256',
    };
  }

  private receive(text: string): void {
    let frame: Frame;
    try {
      frame = frameSchema.parse(JSON.parse(text));
    } catch {
      return this.context.log.warn(
        `Skipped an unreadable message from device ${this.context.name}`,
      );
    }
    if (frame.method === 'NotifyStatus' || frame.method === 'NotifyFullStatus')
      this.onStatus(frame.params);
    else if (!frame.method && this.awaited && frame.id === this.awaited.id)
      this.awaited.resolve(frame);
  }
}
