export { ProTour, type ProTourProps } from './ProTour';
