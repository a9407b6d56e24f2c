export { MenuButton } from './components/MenuButton';
