export { Icon as default } from '../src/shared/platform/Icon.web';
