import type { PlayableItem } from '../../queue/queueHandlers';

/** Each closes the Player. */
export interface PlayerActions {
  openArticle: (articleId: number) => void;
  openShow: (feedUrl: string) => void;
  openVoiceSettings: () => void;
  openPlaylist: () => void;
}

export interface PlayerProps<Item extends PlayableItem> {
  item: Item;
  actions: PlayerActions;
}
