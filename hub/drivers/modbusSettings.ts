import { z } from 'zod';
import {
  anyCase,
  exactlyOne,
  flag,
  host,
  port,
  scaling,
  whole,
} from '../config/values';

const word = whole(0, 0xffff);

export const modbusDevice = z.strictObject({
  driver: z.literal('modbus'),
  host,
  port: port.default(502),
  unit: whole(0, 255).default(1),
  /** `rtu` is RTU frames over TCP, as serial gateways and some modules speak by default. */
  framing: anyCase(z.enum(['tcp', 'rtu'])).default('tcp'),
  pollMs: whole(10, 5000).default(50),
  pulse: anyCase(z.enum(['hub', 'waveshare'])).default('hub'),
});
export type ModbusSettings = z.infer<typeof modbusDevice>;

export const TABLES = ['coil', 'input', 'register', 'inputRegister'] as const;
export type Table = (typeof TABLES)[number];

export const modbusPoints = {
  relay: z
    .strictObject({
      coil: word.optional(),
      register: word.optional(),
      on: word.optional(),
      off: word.optional(),
    })
    .superRefine(exactlyOne(['coil', 'register']))
    .refine(
      point => point.register === undefined || point.on !== undefined,
      'Say which value to write with "on"',
    )
    .refine(
      point =>
        point.coil === undefined || (point.on ?? point.off) === undefined,
      'A coil takes no "on" or "off"',
    ),
  input: z
    .strictObject({
      coil: word.optional(),
      input: word.optional(),
      register: word.optional(),
      inputRegister: word.optional(),
      bit: whole(0, 15).optional(),
      equals: word.optional(),
    })
    .superRefine(exactlyOne(TABLES))
    .refine(
      point => point.bit === undefined || point.equals === undefined,
      'Give "bit" or "equals", not both',
    )
    .refine(
      point =>
        (point.coil ?? point.input) === undefined ||
        (point.bit ?? point.equals) === undefined,
      'Only a register takes "bit" or "equals"',
    ),
  sensor: z
    .strictObject({
      register: word.optional(),
      inputRegister: word.optional(),
      signed: flag.default(false),
      ...scaling,
    })
    .superRefine(exactlyOne(['register', 'inputRegister'])),
};
