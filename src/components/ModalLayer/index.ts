export { useHasOpenLayer } from './layerStack';
export { ModalHost } from './ModalHost';
export { ModalLayer } from './ModalLayer';
