export {
  dialBackend,
  type BackendAddress,
  type Dial,
  type Listener,
} from './link/dial';
export { uploadToBackend } from './pictures/upload';
export { SimulatedBarrier } from './simulation/barrier';
export type { SimulatedSetup, SimulatedState } from './simulation/setup';
export type { LinkFaults } from './simulation/faultyLink';
export { SimulatedHub } from './simulation/simulatedHub';
export { diskStore, memoryStore, type Store } from './store';
export type { Presented } from './wiring';
