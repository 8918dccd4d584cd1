export { ToastHost } from './ToastHost';
export { useTopToasts } from './toastPosition';
