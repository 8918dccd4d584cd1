import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { useListenableFoldersQuery } from '../../queries/folderQueries';
import { useCommand } from '../../queries/useCommand';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListSkeleton } from '../ListSkeleton';
import { QueryContent } from '../QueryContent';
import { SheetFrame } from '../SheetFrame';
import { Text } from '../Text';
import { CommuteChoices } from './CommuteChoices';
import { useStyles } from './CommuteSheet.styles';
import { PlanList } from './PlanList';
import { useCommutePlan } from './useCommutePlan';

/** Fixed, so that the controls do not move while the plan changes. */
const SHEET_HEIGHT = 640;

/** Plans a commute with the user's remembered choices. It is open while it is mounted. */
export function CommuteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { notices, playback } = useServices();
  const { data: folders = [] } = useListenableFoldersQuery();
  const { planQuery, request, isMeasuring, removeItem } = useCommutePlan(folders);
  const items = planQuery.data ?? [];
  const { mutate: playNow } = useCommand({
    mutationFn: () => playback.playItems(items),
    onSuccess: onClose,
  });
  const { mutate: addToEnd } = useCommand({
    mutationFn: () => playback.appendItems(items),
    onSuccess(addedCount) {
      notices.showNotice(`${addedCount} added to Playlist`);
      onClose();
    },
  });

  return (
    <SheetFrame label="Fill my commute" isFullHeight maxHeight={SHEET_HEIGHT} onClose={onClose}>
      <View style={[styles.sheet, { marginBottom: insets.bottom }]}>
        <View style={styles.header}>
          <Text variant="sheetTitle" role="heading" style={styles.title}>
            Fill my commute
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView>
          <CommuteChoices filter={request.filter} folders={folders} />
          <QueryContent query={planQuery} skeleton={<ListSkeleton layout="listRow" />}>
            {() => (
              <PlanList
                items={items}
                request={request}
                isMeasuring={isMeasuring}
                onRemove={removeItem}
              />
            )}
          </QueryContent>
        </ScrollView>
        <View style={styles.actions}>
          <View style={styles.action}>
            <Button
              label="Add to end"
              variant="tonal"
              isDisabled={items.length === 0}
              onPress={addToEnd}
            />
          </View>
          <View style={styles.action}>
            <Button
              label="Play now"
              icon={Play}
              isIconFilled
              isDisabled={items.length === 0}
              onPress={playNow}
            />
          </View>
        </View>
      </View>
    </SheetFrame>
  );
}
