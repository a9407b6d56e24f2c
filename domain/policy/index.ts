export type { Circumstances } from './circumstances';
export {
  refusalOf,
  standingAfter,
  standingAfterEdit,
  type Order,
  type PolicyRefusal,
} from './orders';
export { resolvePolicy, type Resolved } from './resolve';
