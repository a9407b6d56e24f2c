import type { z } from 'zod';

export interface Skipped {
  type: string;
  /** Names the field and the kind of fault, never the value: a body can hold a credential. */
  cause: string;
}

/** Explaining a bad message costs far more than reading a good one, so a frame of junk is cut short. */
const MAX_SKIPPED_PER_FRAME = 100;

/** A frame is one JSON message or an array of them. A bad one is skipped and the rest are kept. */
export function readFrame<Message>(
  text: string,
  schema: z.ZodType<Message>,
  onSkipped: (skipped: Skipped) => void,
): Message[] {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    onSkipped({ type: 'unknown', cause: 'not JSON' });
    return [];
  }
  const messages: Message[] = [];
  let skippedSoFar = 0;
  for (const item of (Array.isArray(body) ? body : [body]) as unknown[]) {
    const parsed = schema.safeParse(item);
    if (parsed.success) {
      messages.push(parsed.data);
    } else {
      const issue = parsed.error.issues[0];
      onSkipped({
        type: typeOf(item),
        cause: `${String(issue?.path[0] ?? 'message')}: ${issue?.code}`,
      });
      skippedSoFar += 1;
      if (skippedSoFar >= MAX_SKIPPED_PER_FRAME) break;
    }
  }
  return messages;
}

function typeOf(item: unknown): string {
  const type = (item as { type?: unknown } | null)?.type;
  return typeof type === 'string' && /^[a-z_]{1,20}$/.test(type)
    ? type
    : 'unknown';
}
