import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { usePassedHeadlinesQuery } from '../../queries/headlineQueries';
import { useCommand } from '../../queries/useCommand';
import { formatCount } from '../../utils/formatting';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useStyles } from './PassedHeadlinesOffer.styles';

interface PassedHeadlinesOfferProps {
  /** Whether the run is at its closing note. Otherwise the offer waits until the run has finished. */
  isRunClosing?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** After a headline run, offers to mark read the articles that the user did not choose. */
export function PassedHeadlinesOffer({
  isRunClosing = false,
  style,
}: PassedHeadlinesOfferProps): ReactNode {
  const styles = useStyles();
  const { headlines } = useServices();
  const { data: passed } = usePassedHeadlinesQuery();
  const { mutate: markRead } = useCommand({ mutationFn: headlines.markPassedRead });
  const { mutate: keepUnread } = useCommand({ mutationFn: headlines.keepPassedUnread });
  if (!passed || !(passed.isRunFinished || isRunClosing)) return null;

  return (
    <View role="group" aria-label="Passed headlines" style={[styles.offer, style]}>
      <View style={styles.text}>
        <Text variant="bodyBold">{formatCount(passed.articleIds.length, 'headline')}</Text>
        <Text variant="metadata" color="onSurfaceVariant">
          Passed, still unread
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label="Mark read" variant="tonal" onPress={markRead} />
        <IconButton icon={X} label="Keep unread" color="onSurfaceVariant" onPress={keepUnread} />
      </View>
    </View>
  );
}
