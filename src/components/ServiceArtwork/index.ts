export { ServiceArtwork } from './ServiceArtwork';
