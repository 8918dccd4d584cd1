import AudioLines from 'lucide-react-native/icons/audio-lines';
import Image from 'lucide-react-native/icons/image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Podcast from 'lucide-react-native/icons/podcast';
import prettyBytes from 'pretty-bytes';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { getLibraryUsage } from '../../database/repositories/storageRepository';
import { articles } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { formatCount, joinMetadata } from '../../utils/formatting';
import { DirectoryUsageRow } from './DirectoryUsageRow';
import { RetentionRow } from './RetentionRow';

export function StorageScreen(): ReactNode {
  const { offline, podcasts, speech } = useServices();
  const { data: usage } = useDatabaseQuery({
    key: ['libraryUsage'],
    tables: [articles],
    query: getLibraryUsage,
  });
  const usageLabel =
    usage &&
    joinMetadata(prettyBytes(usage.byteCount), formatCount(usage.articleCount, 'story', 'stories'));

  return (
    <Screen>
      <AppBar title="Storage" />
      <ScrollColumn>
        <Section
          title="Stories"
          note="Stories that you saved, tagged, imported or added to your Playlist are always kept."
        >
          <Card>
            <RowLayout icon={Newspaper} title="Library" subtitle={usageLabel} />
            <RetentionRow />
          </Card>
        </Section>
        <Section title="Files">
          <Card>
            <DirectoryUsageRow
              icon={Podcast}
              title="Downloaded episodes"
              directory="episodes"
              onClear={podcasts.deleteAllDownloads}
            />
            <DirectoryUsageRow
              icon={Image}
              title="Offline pictures"
              directory="images"
              onClear={offline.clearImages}
            />
            <DirectoryUsageRow
              icon={AudioLines}
              title="Prepared speech"
              directory="clips"
              onClear={speech.clearClips}
            />
          </Card>
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
