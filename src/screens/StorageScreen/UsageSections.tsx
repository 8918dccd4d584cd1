import AudioLines from 'lucide-react-native/icons/audio-lines';
import Image from 'lucide-react-native/icons/image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Podcast from 'lucide-react-native/icons/podcast';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import prettyBytes from 'pretty-bytes';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import type { StorageUsage } from '../../library/loadStorageUsage';
import { formatArticleCount, joinMetadata } from '../../utils/formatting';
import { DirectoryUsageRow } from './DirectoryUsageRow';
import { RetentionRow } from './RetentionRow';

interface UsageSectionsProps {
  usage: StorageUsage;
  onCleared: () => Promise<unknown>;
}

export function UsageSections({ usage, onCleared }: UsageSectionsProps): ReactNode {
  const { backup, offline, podcasts, speech } = useServices();
  const { articleCount, byteCounts } = usage;
  const articleCountLabel = formatArticleCount(articleCount);
  return (
    <>
      <Card layout="padded">
        <Text variant="sheetTitle">{prettyBytes(byteCounts.total)} on this device</Text>
        <Text color="onSurfaceVariant">All of it is available offline.</Text>
      </Card>
      <Section
        title="Stories"
        note="Stories that you saved, tagged, imported or added to your Playlist are always kept."
      >
        <Card>
          <RowLayout
            icon={Newspaper}
            title="Library"
            subtitle={joinMetadata(prettyBytes(byteCounts.library), articleCountLabel)}
          />
          <RetentionRow />
        </Card>
      </Section>
      <Section title="Files">
        <Card>
          <DirectoryUsageRow
            icon={Podcast}
            title="Downloaded episodes"
            byteCount={byteCounts.episodes}
            onClear={() => podcasts.deleteAllDownloads().then(onCleared)}
          />
          <DirectoryUsageRow
            icon={Image}
            title="Offline pictures"
            byteCount={byteCounts.images}
            onClear={() => offline.clearImages().then(onCleared)}
          />
          <DirectoryUsageRow
            icon={AudioLines}
            title="Prepared speech"
            byteCount={byteCounts.clips}
            onClear={() => speech.clearClips().then(onCleared)}
          />
          {byteCounts.quarantine > 0 && (
            <DirectoryUsageRow
              icon={TriangleAlert}
              title="Damaged library"
              byteCount={byteCounts.quarantine}
              consequence="The file that was set aside is deleted for good."
              onClear={() => backup.deleteQuarantinedFiles().then(onCleared)}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
