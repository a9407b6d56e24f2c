import type { FastifyReply } from 'fastify';
import { Refusal } from '../refusal';

/** Counts what is in use, for each owner and in all, so that one owner cannot take everything. */
export class Quota {
  private readonly used = new Map<string, number>();
  private total = 0;

  constructor(private readonly most: { each: number; total: number }) {}

  take(owner: string, amount = 1): boolean {
    const used = (this.used.get(owner) ?? 0) + amount;
    if (used > this.most.each || this.total + amount > this.most.total)
      return false;
    this.used.set(owner, used);
    this.total += amount;
    return true;
  }

  giveBack(owner: string, amount = 1): void {
    const used = (this.used.get(owner) ?? 0) - amount;
    if (used > 0) this.used.set(owner, used);
    else this.used.delete(owner);
    this.total -= amount;
  }
}

export function tooBusy(reply: FastifyReply): Refusal {
  reply.header('retry-after', 5);
  return new Refusal(
    429,
    'busy',
    'Too many such requests are under way. Try again in 5 s',
  );
}
