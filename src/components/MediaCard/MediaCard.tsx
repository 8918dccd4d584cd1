import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Code from 'lucide-react-native/icons/code';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { MediaBlock } from '../../articles/blocks';
import { resolvePlayer } from '../../articles/resolvePlayer';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../queries/useIsOnline';
import { BlockText } from '../BlockText';
import { Caption } from '../Caption';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { WebView } from '../WebView';
import { buildPlayerPage } from './buildPlayerPage';
import { useStyles } from './MediaCard.styles';
import { VideoPoster } from './VideoPoster';

const ICONS_BY_FORMAT = {
  video: Video,
  audio: AudioLines,
  post: MessageSquareQuote,
  chart: ChartColumn,
  code: Code,
  content: Globe,
};

/** An embed, a video or an audio file. Its player is not loaded until the user asks for it. */
export function MediaCard({ block }: { block: MediaBlock }): ReactNode {
  const styles = useStyles();
  const { notices, playback } = useServices();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const { providerName, format, sourceUrl } = resolvePlayer(block);
  const isLoaded = sourceUrl !== null && sourceUrl === loadedUrl;

  function loadPlayer(): void {
    if (!isOnline) return notices.showNotice(`Offline. This ${format} needs a connection.`);
    if (format === 'video' || format === 'audio') playback.pausePlayback();
    setLoadedUrl(sourceUrl);
  }

  return (
    <>
      <Card>
        {isLoaded && (
          <View style={block.kind === 'audio' ? styles.audioFile : styles[format]}>
            <WebView
              label={`${providerName} ${format}`}
              html={buildPlayerPage(block.kind, sourceUrl)}
              hasOrigin={block.kind === 'embed'}
            />
          </View>
        )}
        {!isLoaded && format === 'video' && (
          <VideoPoster
            imageUrl={block.posterUrl}
            providerName={providerName}
            onPress={loadPlayer}
          />
        )}
        {!isLoaded && block.post.text !== '' && (
          <BlockText content={block.post} style={styles.postText} />
        )}
        <View style={styles.footer}>
          <Icon icon={ICONS_BY_FORMAT[format]} size={18} color="onSurfaceVariant" />
          <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.provider}>
            {providerName}
          </Text>
          {sourceUrl && !isLoaded ? (
            <TextLink label={`Load ${format}`} onPress={loadPlayer} />
          ) : (
            <TextLink label="Open in browser" onPress={() => openLink(block.url)} />
          )}
        </View>
      </Card>
      <Caption content={block.caption} />
    </>
  );
}
