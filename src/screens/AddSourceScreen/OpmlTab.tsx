import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { summarizeImport } from '../../feeds/importOpml';
import { readOpmlFile } from '../../feeds/parseOpml';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { getUserMessage, UserError } from '../../utils/userError';
import { OpmlPreview } from './OpmlPreview';
import { OpmlProgress } from './OpmlProgress';
import { OpmlReport } from './OpmlReport';

export function OpmlTab(): ReactNode {
  const { feeds, fileExchange, notices } = useServices();
  const navigation = useNavigation();
  const progress = useStore(feeds.importStore, (state) => state.progress);
  const fileImport = useCommand({
    mutationFn: feeds.importOpml,
    onSuccess(report) {
      if (!navigation.isFocused()) notices.showNotice(summarizeImport(report));
    },
  });
  const selection = useCommand({
    async mutationFn() {
      const file = await fileExchange.pickFile();
      if (!file) return null;
      const opml = await readOpmlFile(file);
      if (opml.feeds.length === 0) throw new UserError('This file has no sources');
      return { file, opml };
    },
    onSettled: () => fileImport.reset(),
    meta: { rendersError: true },
  });

  if (progress) return <OpmlProgress progress={progress} />;
  if (fileImport.data) {
    return <OpmlReport report={fileImport.data} onChooseFile={selection.mutate} />;
  }
  if (selection.data) {
    const { file, opml } = selection.data;
    return (
      <OpmlPreview
        fileName={file.name}
        opml={opml}
        isImporting={fileImport.isPending}
        onImport={() => fileImport.mutate(file)}
        onChooseFile={selection.mutate}
      />
    );
  }

  return (
    <EmptyState
      icon={selection.isError ? TriangleAlert : FileUp}
      title={selection.isError ? getUserMessage(selection.error) : 'Bring your sources with you'}
      message="Export your subscriptions from another reader or podcast app as OPML, then choose that file."
      action={{ label: 'Choose file', onPress: selection.mutate }}
    />
  );
}
