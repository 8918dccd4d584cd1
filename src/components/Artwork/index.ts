export { Artwork } from './Artwork';
export { useCoverColor } from './useCoverColor';
