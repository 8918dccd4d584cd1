import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { SaveButton } from '../../components/SaveButton';
import { setSummarySaved } from '../../database/repositories/summaryRepository';
import { useServices } from '../../hooks/useServices';
import type { Summary } from '../../types';

export function SummaryActions({ summary }: { summary: Summary }): ReactNode {
  const { id, saved, text, title } = summary;
  const { database, shareText } = useServices();
  const { mutate: toggleSaved } = useMutation({
    mutationFn: () => setSummarySaved(database, id, !saved),
  });
  const { mutate: shareSummary } = useMutation({
    mutationFn: () => shareText(`${title}\n\n${text}`),
  });

  return (
    <>
      <SaveButton isSaved={saved} onPress={toggleSaved} />
      <IconButton icon={Share2} label="Share" onPress={shareSummary} />
    </>
  );
}
