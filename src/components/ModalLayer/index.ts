export { ModalHost } from './ModalHost';
export { ModalLayer } from './ModalLayer';
