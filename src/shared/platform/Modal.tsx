// Android and browsers stack any number of modals. iOS has a twin.
export { Modal } from 'react-native';

export function afterDismissal(run: () => void): void {
  run();
}
