import type ModbusRTU from 'modbus-serial';
import { scaled } from '../config/values';
import { causeOf } from '../log';
import { derived, Signal } from '../signal';
import type { Relay } from '../wiring';
import type { Device, DeviceContext } from './device';
import { isRefusal, ModbusLine } from './modbusLine';
import {
  modbusPoints,
  TABLES,
  type ModbusSettings,
  type Table,
} from './modbusSettings';
import { Poller } from './poller';

const READERS = {
  coil: 'readCoils',
  input: 'readDiscreteInputs',
  register: 'readHoldingRegisters',
  inputRegister: 'readInputRegisters',
} as const;
const SHORTEST_FLASH_MS = 100;
const LONGEST_BLOCK = 100;

interface Block {
  table: Table;
  start: number;
  cells: Signal<number>[];
}

export class ModbusDevice implements Device {
  readonly trouble: Signal<string>;
  readonly defect = new Signal<string>();
  private readonly cells = new Map<Table, Map<number, Signal<number>>>(
    TABLES.map(table => [table, new Map()]),
  );
  private readonly poller: Poller<ModbusLine>;
  private blocks: Block[] = [];

  constructor(
    private readonly settings: ModbusSettings,
    private readonly context: DeviceContext,
  ) {
    this.poller = new Poller(context, {
      everyMs: settings.pollMs,
      connect: () => new ModbusLine(settings, context.clock),
      ask: line => this.readAll(line),
      forget: () =>
        this.blocks.forEach(({ cells }) =>
          cells.forEach(cell => cell.set(null)),
        ),
    });
    this.trouble = this.poller.trouble;
  }

  relay(point: unknown): Relay {
    const { coil, register = 0, on = 0, off } = modbusPoints.relay.parse(point);
    if (coil !== undefined) return this.coilRelay(coil);
    const write = (value: number): Promise<void> =>
      this.write(client => client.writeRegister(register, value));
    return off === undefined
      ? { trouble: this.trouble, pulse: () => write(on) }
      : { trouble: this.trouble, set: made => write(made ? on : off) };
  }

  input(point: unknown): Signal<boolean> {
    const { bit, equals, ...place } = modbusPoints.input.parse(point);
    return derived(this.cell(place), value => {
      if (bit !== undefined) return Math.floor(value / 2 ** bit) % 2 === 1;
      return equals === undefined ? value !== 0 : value === equals;
    });
  }

  sensor(point: unknown): Signal<number> {
    const sensor = modbusPoints.sensor.parse(point);
    return derived(this.cell(sensor), value =>
      scaled(sensor.signed && value > 0x7fff ? value - 0x10000 : value, sensor),
    );
  }

  start(): void {
    this.blocks = this.planBlocks();
    void this.poller.start();
  }

  stop(): void {
    this.poller.stop();
  }

  private coilRelay(coil: number): Relay {
    const cell = this.cell({ coil });
    const set = async (on: boolean): Promise<void> => {
      await this.write(client => client.writeCoil(coil, on));
      cell.set(Number(on));
    };
    // Waveshare's "flash on" is function 5 at 0x0200 + n, with tenths of a second where 0xFF00 belongs.
    const flash = (ms: number): Promise<void> => {
      const tenths = Math.round(ms / 100);
      return this.write(client =>
        client.customFunction(5, [
          0x02,
          coil,
          Math.floor(tenths / 256),
          tenths % 256,
        ]),
      );
    };
    // The module ignores plain writes while it flashes, but a new flash replaces the countdown.
    const endTimer = async (on: boolean): Promise<void> => {
      if (cell.value) {
        await flash(SHORTEST_FLASH_MS);
        await new Promise<void>(resolve =>
          this.context.clock.after(SHORTEST_FLASH_MS * 1.5, resolve),
        );
      }
      await set(on);
    };
    const state = derived(cell, Boolean);
    return {
      trouble: this.trouble,
      state,
      set,
      ...(this.settings.pulse === 'waveshare' && { pulse: flash, endTimer }),
    };
  }

  private write(
    request: (client: ModbusRTU) => Promise<unknown>,
  ): Promise<void> {
    return this.poller.write(line => line.ask(request));
  }

  private cell(place: Partial<Record<Table, number>>): Signal<number> {
    const table = TABLES.find(each => place[each] !== undefined) ?? 'coil';
    const address = place[table] ?? 0;
    const cell = this.cells.get(table)?.get(address) ?? new Signal<number>();
    this.cells.get(table)?.set(address, cell);
    return cell;
  }

  /** Neighbours are read together. Gaps are not bridged, since a device may refuse an address in one. */
  private planBlocks(): Block[] {
    const blocks: Block[] = [];
    for (const [table, cells] of this.cells) {
      for (const [address, cell] of [...cells].sort(([a], [b]) => a - b)) {
        const last = blocks.at(-1);
        const follows =
          last?.table === table && last.start + last.cells.length === address;
        if (follows && last.cells.length < LONGEST_BLOCK) last.cells.push(cell);
        else blocks.push({ table, start: address, cells: [cell] });
      }
    }
    // With nothing to read, any answer to any question shows that the device is there.
    return blocks.length > 0
      ? blocks
      : [{ table: 'register', start: 0, cells: [] }];
  }

  private async readAll(line: ModbusLine): Promise<void> {
    let defect: string | null = null;
    for (const block of this.blocks)
      defect = (await this.read(line, block)) ?? defect;
    this.defect.set(defect);
  }

  private async read(
    line: ModbusLine,
    { table, start, cells }: Block,
  ): Promise<string | null> {
    try {
      const { data } = await line.ask<{ data: (number | boolean)[] }>(client =>
        client[READERS[table]](start, Math.max(cells.length, 1)),
      );
      cells.forEach((cell, index) => cell.set(Number(data[index])));
      return null;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      for (const cell of cells) cell.set(null);
      return cells.length > 0
        ? `Device ${this.context.name} refuses ${table} ${start}: ${causeOf(error)}`
        : null;
    }
  }
}
