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
