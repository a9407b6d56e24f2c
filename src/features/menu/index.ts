export { MenuButton } from './components/MenuButton';
export { Rail, RailEmergencyButton } from './components/Rail';
