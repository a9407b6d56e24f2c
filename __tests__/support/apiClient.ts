import type { IncomingHttpHeaders } from 'node:http';
import { request, type Agent } from 'node:https';
import { buffer } from 'node:stream/consumers';

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed if it is JSON, else the text. */
  body: any;
  bytes: Buffer;
}

function verbs<Result>(
  send: (method: string, path: string, body?: unknown) => Promise<Result>,
) {
  return {
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** A Buffer is sent as it is, any other body as JSON. The agent carries the CA to trust. */
export function apiClient(url: () => string, agent: Agent, token?: string) {
  function send(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders: Record<string, string> = {},
  ) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    return new Promise<Answer>((resolve, reject) => {
      request(url() + path, { method, agent, headers }, response => {
        buffer(response)
          .then(bytes => {
            const isJson =
              bytes.length > 0 &&
              response.headers['content-type']?.includes('json');
            const text = bytes.toString();
            return {
              status: response.statusCode!,
              headers: response.headers,
              body: isJson ? JSON.parse(text) : text,
              bytes,
            };
          })
          .then(resolve, reject);
      })
        .on('error', reject)
        .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    });
  }

  async function sendOk(method: string, path: string, body?: unknown) {
    const answer = await send(method, path, body);
    if (answer.status >= 300)
      throw new Error(
        `${method} ${path} answered ${answer.status} ${answer.bytes}`,
      );
    return answer.body;
  }

  /** The verbs under `ok` return the body, and throw unless the request succeeded. */
  return { send, ...verbs(send), ok: verbs(sendOk) };
}

export type ApiClient = ReturnType<typeof apiClient>;
