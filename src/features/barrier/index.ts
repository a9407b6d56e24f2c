export { BarrierDetail } from './components/BarrierDetail';
