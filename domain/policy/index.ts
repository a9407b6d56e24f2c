export type { Circumstances } from './circumstances';
export {
  refusalOf,
  standingAfter,
  standingAfterEdit,
  type Order,
} from './orders';
export { resolvePolicy, type Resolved } from './resolve';
