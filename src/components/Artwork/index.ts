export { Artwork } from './Artwork';
export { getMonogramColor } from './Monogram';
