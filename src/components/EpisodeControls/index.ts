export { DeleteDownloadDialog } from './DeleteDownloadDialog';
export { EpisodePlayButton } from './EpisodePlayButton';
export { useEpisodeActions } from './useEpisodeActions';
