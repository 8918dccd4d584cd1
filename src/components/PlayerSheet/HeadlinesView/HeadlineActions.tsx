import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Headline } from '../../../database/repositories/headlineRepository';
import { useServices } from '../../../hooks/useServices';
import { useAppendArticlesToQueue } from '../../../queries/queueQueries';
import { useCommand } from '../../../queries/useCommand';
import { Button } from '../../Button';
import { useStyles } from './HeadlinesView.styles';

export function HeadlineActions({ headline: { id, isQueued } }: { headline: Headline }): ReactNode {
  const styles = useStyles();
  const { headlines } = useServices();
  const queueArticles = useAppendArticlesToQueue();
  const { mutate: playArticle } = useCommand({ mutationFn: headlines.playArticle });

  return (
    <View style={styles.actions}>
      <View style={styles.action}>
        <Button label="Hear it now" icon={Headphones} onPress={() => playArticle(id)} />
      </View>
      <View style={styles.action}>
        <Button
          label={isQueued ? 'In Playlist' : 'Add to Playlist'}
          icon={isQueued ? Check : ListPlus}
          variant="tonal"
          isDisabled={isQueued}
          onPress={() => queueArticles([id])}
        />
      </View>
    </View>
  );
}
