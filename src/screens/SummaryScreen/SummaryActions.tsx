import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/SaveButton';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Summary } from '../../types';

export function SummaryActions({ summary }: { summary: Summary }): ReactNode {
  const { id, saved, text, title } = summary;
  const { shareText, summaries } = useServices();
  const { mutate: toggleSaved } = useCommand({
    mutationFn: () => summaries.setSaved(id, !saved),
  });
  const { mutate: shareSummary } = useCommand({
    mutationFn: () => shareText(`${title}\n\n${text}`),
  });

  return (
    <>
      <SaveButton isSaved={saved} onPress={toggleSaved} />
      <IconButton icon={Share2} label="Share" onPress={shareSummary} />
    </>
  );
}
