import type { Cancel } from '../../../domain/clock';
import {
  outcomeOf,
  type Command,
  type CommandResult,
} from '../../../domain/command';
import type { CommandRow } from '../../database/tables/site';
import type { Outcome } from './commandRecord';
import { isLockOrRelease } from './consequences';

/** A command with members that have yet to answer. */
export interface Flight {
  row: CommandRow;
  command: Command;
  asks: Map<string, Ask>;
  cancelTimeout?: Cancel;
}

/** One member's part in a flight. */
export interface Ask {
  flight: Flight;
  /** The entry of `command.results`, updated in place. */
  result: CommandResult;
  /** Set while an outcome is being committed, so that only one can win. It never rejects. */
  ending: Promise<unknown> | null;
}

/** The pending commands, by id and by barrier. */
export class Flights {
  private readonly byId = new Map<string, Flight>();
  private readonly byBarrier = new Map<string, Set<Ask>>();

  get(id: string): Flight | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<Flight> {
    return this.byId.values();
  }

  asksAt(barrierId: string): Ask[] {
    return [...(this.byBarrier.get(barrierId) ?? [])];
  }

  /** A lock or release has already taken effect, so waiting for its acknowledgement holds nobody up. */
  isBusy(barrierId: string): boolean {
    return this.asksAt(barrierId).some(
      ask => !isLockOrRelease(ask.flight.row.action),
    );
  }

  add(row: CommandRow, command: Command): Flight {
    const flight: Flight = { row, command, asks: new Map() };
    for (const result of command.results) {
      if (result.status !== 'pending') continue;
      const ask = { flight, result, ending: null };
      flight.asks.set(result.barrierId, ask);
      this.byBarrier.set(
        result.barrierId,
        (this.byBarrier.get(result.barrierId) ?? new Set<Ask>()).add(ask),
      );
    }
    if (flight.asks.size > 0) this.byId.set(row.id, flight);
    return flight;
  }

  end(ask: Ask, outcome: Outcome): void {
    const { flight, result } = ask;
    Object.assign(result, outcome);
    flight.asks.delete(result.barrierId);
    const others = this.byBarrier.get(result.barrierId);
    others?.delete(ask);
    if (others?.size === 0) this.byBarrier.delete(result.barrierId);
    if (flight.asks.size > 0) return;
    Object.assign(flight.command, outcomeOf(flight.command.results));
    flight.cancelTimeout?.();
    this.byId.delete(flight.row.id);
  }
}
