import { z } from 'zod';
import type { BarrierType } from '../domain/barrier';
import { direction, movementMethod } from '../domain/vocabulary';
import type { LinkFaults, SimulatedState } from '../hub';
import type { CaughtMessage } from './inbox';

// What the simulator page and its routes say to each other.

const liveLinkState = z.enum(['up', 'dropped', 'silent']);
export type LiveLinkState = z.infer<typeof liveLinkState>;

export const siteControls = z
  .strictObject({ liveLink: liveLinkState, traffic: z.boolean() })
  .partial();
export type SiteControls = z.infer<typeof siteControls>;

export const hubControls = z
  .strictObject({
    ackDelayMs: z.number().int().min(0).max(60_000),
    ignoreCommands: z.boolean(),
    silent: z.boolean(),
    cut: z.boolean(),
  })
  .partial();
export type HubControls = z.infer<typeof hubControls>;

export const barrierControls = z
  .strictObject({
    loop: z.boolean(),
    exit: z.boolean(),
    fire: z.boolean(),
    panic: z.boolean(),
    keySwitch: z.boolean(),
    forced: z.boolean(),
    unattended: z.boolean(),
    fault: z.string().max(200).nullable(),
    jammed: z.record(z.string(), z.boolean()),
    driveThrough: z.literal(true),
  })
  .partial();
export type BarrierControls = z.infer<typeof barrierControls>;

export const presentedCredential = z.strictObject({
  method: movementMethod.exclude(['cloud', 'loop']),
  direction,
  value: z.string().max(256).optional(),
  vehicleClass: z.string().max(40).optional(),
});
export type PresentedCredential = z.infer<typeof presentedCredential>;

export interface SampleCredential extends Omit<
  PresentedCredential,
  'direction'
> {
  holder: string;
}

export interface BarrierView extends SimulatedState {
  name: string;
  type: BarrierType;
  hasLoop: boolean;
}

export interface HubView extends LinkFaults {
  name: string;
  connected: boolean;
  barriers: BarrierView[];
}

export interface SimulatorView extends Required<SiteControls> {
  siteName: string;
  hubs: HubView[];
  samples: SampleCredential[];
  /** Newest first. */
  messages: CaughtMessage[];
}
