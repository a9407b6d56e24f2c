// Android and browsers stack any number of modals. iOS has a twin.
export { Modal } from 'react-native';
