export { CopyFacts } from './components/CopyFacts';
export { HubsBehind, ReachNotice } from './components/ReachNotice';
export { OfflineCard } from './components/OfflineCard';
export { OfflineOffer } from './components/OfflineOffer';
export { useUnreachedWords } from './hooks/useUnreachedWords';
