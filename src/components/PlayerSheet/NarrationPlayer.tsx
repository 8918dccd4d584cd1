import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import type { SpokenItem } from '../../queue/queueHandlers';
import { SaveButton } from '../SaveButton';
import { HeadlinesView } from './HeadlinesView';
import { NarrationHeader } from './NarrationHeader';
import { PlayerLayout } from './PlayerLayout';
import type { PlayerProps } from './playerProps';
import { PlayerSurface } from './PlayerSurface';
import { Transcript } from './Transcript';
import { VoiceChip } from './VoiceChip';

export function NarrationPlayer({ item, actions }: PlayerProps<SpokenItem>): ReactNode {
  const { playback } = useServices();
  return (
    <PlayerSurface>
      {item.headlines ? (
        <HeadlinesView run={item} headlines={item.headlines} />
      ) : (
        <PlayerLayout
          item={item}
          actions={actions}
          barButton={<SaveButton isSaved={item.saved} onPress={playback.toggleSaved} />}
          chip={<VoiceChip onPress={actions.openVoiceSettings} />}
          showsUpNext
        >
          <NarrationHeader item={item} onOpenArticle={actions.openArticle} />
          <Transcript />
        </PlayerLayout>
      )}
    </PlayerSurface>
  );
}
