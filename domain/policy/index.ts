export { manualStateAfterExpiry, manualStateAtNewLock } from './expiry';
export type { PolicyInputs, RuleInputs } from './inputs';
export {
  refusalOf,
  manualStateAfter,
  manualStateAfterEdit,
  type Order,
} from './orders';
export { resolvePolicy, type Resolved } from './resolve';
export { underEmergencyLock } from './switches';
