export { Artwork } from './Artwork';
export { selectBackgroundColor } from './Monogram';
export { useCoverColor } from './useCoverColor';
