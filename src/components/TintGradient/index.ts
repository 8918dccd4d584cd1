export { TintGradient } from './TintGradient';
