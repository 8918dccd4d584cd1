import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  ArticleFilter,
  ArticleListDefinition,
} from '../database/repositories/articleRepository';

export type TabParams = {
  Home: { filter: ArticleFilter } | undefined;
  Sources: undefined;
  Podcasts: undefined;
  Playlist: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Onboarding: undefined;
  AddSource: { tab: 'search' | 'url' | 'opml' | 'channel'; showsTopics?: boolean } | undefined;
  /** `paneId` identifies the list's second pane, to which the article moves after a rotation. */
  Reader: { articleId: number; list?: ArticleListDefinition; paneId?: string };
  Search: undefined;
  FeedSettings: { feedId: number };
  FilterRule: { feedId: number; ruleId?: number };
  Tags: undefined;
  PodcastCategories: undefined;
  Shows: undefined;
  ShowDetail: { feedUrl: string };
  PodcastSettings: undefined;
  VoiceSettings: undefined;
  Pronunciations: undefined;
  /** `written` identifies the entry to edit. `selection` is from the Reader. */
  PronunciationForm: { written?: string; selection?: { sentences: string[]; language: string } };
  Accounts: undefined;
  AccountForm: { accountId: number } | undefined;
  Pro: undefined;
  Summaries: { articleIds: number[]; passage?: string } | undefined;
  Summary: { summaryId: number };
  AiKeys: undefined;
  TranslationSettings: undefined;
  Backup: undefined;
  Storage: undefined;
  ServerSettings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends StackParams {}
  }
}
