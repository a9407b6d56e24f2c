export { BarrierPicture } from './components/BarrierPicture';
export { MovementPicture } from './components/MovementPicture';
