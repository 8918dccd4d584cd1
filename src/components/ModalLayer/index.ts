export { useHasOpenLayer } from './layerStack';
export { EXIT_DURATION_MS, ModalHost } from './ModalHost';
export { ModalLayer } from './ModalLayer';
