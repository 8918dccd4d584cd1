export { ENTRY_ICONS } from './entryIcons';
export { QueueArtwork } from './QueueArtwork';
