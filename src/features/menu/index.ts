export { MenuButton } from './components/MenuButton';
export { Rail } from './components/Rail';
