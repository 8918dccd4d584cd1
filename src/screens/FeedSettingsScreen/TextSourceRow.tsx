import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
const OPTIONS: Option<Feed['textSource']>[] = [
  { value: null, label: 'Automatic', detail: 'The site’s page when it has more of the story' },
  { value: 'feed', label: 'Feed’s text', detail: 'No address goes to the Earshot server' },
  { value: 'page', label: 'Full page', detail: 'Always the page that a story links to' },
];

export function TextSourceRow({ feed }: { feed: Feed }): ReactNode {
  const { library } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: setTextSource } = useCommand({
    mutationFn: (textSource: Feed['textSource']) => library.setTextSource(feed.id, textSource),
  });
  return (
    <>
      <ListRow
        icon={FileText}
        title="Story text"
        subtitle={OPTIONS.find(({ value }) => value === feed.textSource)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Story text"
          options={OPTIONS}
          selectedValue={feed.textSource}
          onSelect={setTextSource}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
