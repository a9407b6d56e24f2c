export { Hub, type HubOptions, type Identity } from './hub';
export {
  dialBackend,
  type BackendAddress,
  type Connection,
  type Dial,
  type Listener,
} from './link/dial';
export type { Log } from './log';
export { SimulatedBarrier } from './simulation/barrier';
export type { SimulatedSetup, SimulatedState } from './simulation/setup';
export type { LinkFaults } from './simulation/faultyLink';
export {
  SimulatedHub,
  type SimulatedHubOptions,
} from './simulation/simulatedHub';
export { diskStore, memoryStore, type Store } from './store';
export type { Presented } from './wiring';
