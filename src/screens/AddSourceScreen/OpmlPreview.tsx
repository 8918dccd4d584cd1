import { uniq } from 'es-toolkit/array';
import Folder from 'lucide-react-native/icons/folder';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RowLayout } from '../../components/RowLayout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { OpmlFeed, ParsedOpml } from '../../feeds/parseOpml';
import { formatCount, joinMetadata } from '../../utils/formatting';
import { getDisplayHost } from '../../utils/urls';

interface OpmlPreviewProps {
  fileName: string;
  opml: ParsedOpml;
  isImporting: boolean;
  onImport: () => void;
  onChooseFile: () => void;
}

const NAMED_FEED_COUNT = 4;

/** "Harbor Post, Field Notes, Map Room, Green Hour and 8 more". */
function summarizeFeeds(feeds: OpmlFeed[]): string {
  if (feeds.length === 0) return 'Empty';
  const names = feeds
    .slice(0, NAMED_FEED_COUNT)
    .map(({ title, url }) => title ?? getDisplayHost(url));
  const remainingCount = feeds.length - names.length;
  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

export function OpmlPreview({
  fileName,
  opml: { feeds, folderNames, invalidTitles },
  isImporting,
  onImport,
  onChooseFile,
}: OpmlPreviewProps): ReactNode {
  const groupNames = uniq([...folderNames, ...feeds.map((feed) => feed.folderName)]);
  const invalidNote =
    invalidTitles.length > 0 &&
    formatCount(invalidTitles.length, 'invalid entry', 'invalid entries');
  return (
    <>
      <Card layout="padded">
        <Text variant="sheetTitle" role="heading">
          {formatCount(feeds.length, 'source')} found
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {joinMetadata(fileName, invalidNote)}
        </Text>
        <Button label="Import" isLoading={isImporting} onPress={onImport} />
        <Button variant="text" label="Choose another file" onPress={onChooseFile} />
      </Card>
      <Section title="In this file">
        <Card>
          {groupNames.map((name) => (
            <RowLayout
              key={name}
              icon={name === null ? Rss : Folder}
              title={name ?? 'No folder'}
              subtitle={summarizeFeeds(feeds.filter((feed) => feed.folderName === name))}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
