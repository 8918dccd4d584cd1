import { xor } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FolderNode } from '../../feeds/feedTree';
import { useSetting } from '../../hooks/useSetting';
import type { Folder } from '../../types';
import { formatCount } from '../../utils/formatting';
import { FolderMenu } from './FolderMenu';
import { useStyles } from './SourcesScreen.styles';

interface FolderRowProps {
  node: FolderNode;
  /** All folders, in order. */
  folders: Folder[];
}

export function FolderRow({ node, folders }: FolderRowProps): ReactNode {
  const styles = useStyles();
  const { folder, feedIds, unreadCount, failingCount, isExpanded } = node;
  const [collapsedIds, setCollapsedIds] = useSetting('collapsedFolderIds');
  return (
    <View style={styles.folderRow}>
      <Touchable
        kind="row"
        aria-expanded={isExpanded}
        onPress={() => setCollapsedIds(xor(collapsedIds, [folder.id]))}
        style={styles.folderToggle}
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="onSurfaceVariant" />
        <View style={styles.folderName}>
          <Text variant="bodyBold" numberOfLines={2}>
            {folder.name}
          </Text>
          {!isExpanded && failingCount > 0 && (
            <Text variant="secondary" color="error">
              {formatCount(failingCount, 'source')} failed to update
            </Text>
          )}
        </View>
        {unreadCount > 0 && <Badge value={unreadCount} />}
        {feedIds.length === 0 && (
          <Text variant="metadata" color="onSurfaceVariant">
            Empty
          </Text>
        )}
      </Touchable>
      <FolderMenu key={folder.id} node={node} folders={folders} />
    </View>
  );
}
