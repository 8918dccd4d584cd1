export { CurrentItemButton } from './CurrentItemButton';
export { MiniPlayer } from './MiniPlayer';
