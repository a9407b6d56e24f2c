import { z } from 'zod';

export const position = z.enum([
  'open',
  'closed',
  'opening',
  'closing',
  'unknown',
]);
export type Position = z.infer<typeof position>;

export const lock = z.enum(['none', 'locked', 'emergency']);
export type Lock = z.infer<typeof lock>;

export const direction = z.enum(['in', 'out', 'none']);
export type Direction = z.infer<typeof direction>;

export const movementMethod = z.enum([
  'cloud',
  'rfid',
  'anpr',
  'pin',
  'keyswitch',
  'phone',
  'sms',
  'vehicle_ai',
  'qr',
  'remote',
  'loop',
]);
export type MovementMethod = z.infer<typeof movementMethod>;

export const movementResult = z.enum(['granted', 'denied']);
export type MovementResult = z.infer<typeof movementResult>;

export const reasonCode = z.enum([
  'emergency_lock',
  'too_many_attempts',
  'blocked',
  'unknown_credential',
  'revoked',
  'outside_validity',
  'outside_weekly_window',
  'barrier_not_covered',
  'holiday',
  'wrong_vehicle_class',
  'used_up',
  'barrier_locked',
  'exit_needs_credential',
  'controller_offline',
  'barrier_busy',
  'device_fault',
  'valid_permission',
  'opened_by_operator',
  'emergency_passage',
  'free_exit',
  'escape_route',
  'fire_input',
  'key_switch',
  'convoy',
  'held_open',
  'forced_open',
]);
export type ReasonCode = z.infer<typeof reasonCode>;

/** Hubs map each camera's own words onto these. */
export const VEHICLE_CLASSES = [
  'car',
  'van',
  'truck',
  'bus',
  'motorcycle',
  'bicycle',
] as const;

export const readingKind = z.enum([
  'noise_db',
  'air_quality_index',
  'loop_occupied',
]);
export type ReadingKind = z.infer<typeof readingKind>;

export const severity = z.enum(['info', 'warning', 'critical']);
export type Severity = z.infer<typeof severity>;

export const language = z.enum(['en', 'de']);
export type Language = z.infer<typeof language>;
