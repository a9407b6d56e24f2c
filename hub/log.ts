/** Lines name channels, devices and causes; never a credential. */
export interface Log {
  info(line: string): void;
  warn(line: string): void;
}

export const noLog: Log = { info: () => undefined, warn: () => undefined };

export function causeOf(error: unknown): string {
  const { message, code } = error as { message?: string; code?: string };
  return message || code || String(error);
}

/** Names the cure where a certificate is not trusted, in place of Node's advice about its own options. */
export function withTrustHint(cause: string, certificate: string): string {
  return /self.signed|unable to (verify|get)/.test(cause)
    ? `${cause.split(';')[0]}; set caFile to a copy of ${certificate}`
    : cause;
}
