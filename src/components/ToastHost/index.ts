export { useSuppressToast } from './renderedMessages';
export { ToastHost } from './ToastHost';
export { useTopToasts } from './toastPosition';
