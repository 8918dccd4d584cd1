export { PassedHeadlinesOffer } from './PassedHeadlinesOffer';
