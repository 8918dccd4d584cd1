import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useState } from 'react';
import { FolderDialog } from '../../components/FolderDialog';
import { IconButton } from '../../components/IconButton';
import { OverflowMenu } from '../../components/OverflowMenu';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { formatCount } from '../../utils/formatting';

interface SourcesHeaderProps {
  feedCount: number;
  folderCount: number;
  onSelect: () => void;
}

export function SourcesHeader({ feedCount, folderCount, onSelect }: SourcesHeaderProps): ReactNode {
  const { feeds } = useServices();
  const { navigate } = useNavigation();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const { mutate: exportOpml } = useCommand({ mutationFn: () => feeds.exportOpml() });
  const isEmpty = feedCount === 0;
  const folderSuffix = folderCount > 0 ? ` in ${formatCount(folderCount, 'folder')}` : '';

  return (
    <TabHeader
      title="Sources"
      subtitle={isEmpty ? undefined : formatCount(feedCount, 'source') + folderSuffix}
    >
      <IconButton icon={Tags} label="Tags" onPress={() => navigate('Tags')} />
      <IconButton icon={Plus} label="Add a source" onPress={() => navigate('AddSource')} />
      <OverflowMenu
        items={[
          { label: 'New folder', icon: FolderPlus, onPress: () => setIsCreatingFolder(true) },
          { label: 'Select', icon: ListChecks, isDisabled: isEmpty, onPress: onSelect },
          {
            label: 'Import OPML',
            icon: FileUp,
            onPress: () => navigate('AddSource', { tab: 'opml' }),
          },
          { label: 'Export OPML', icon: FileDown, isDisabled: isEmpty, onPress: exportOpml },
        ]}
      />
      {isCreatingFolder && <FolderDialog onClose={() => setIsCreatingFolder(false)} />}
    </TabHeader>
  );
}
