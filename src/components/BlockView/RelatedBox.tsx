import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RelatedBlock } from '../../articles/blocks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useArticleIdLookup } from '../../queries/articleQueries';
import { useCommand } from '../../queries/useCommand';
import { BidiText } from '../BidiText';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './BlockView.styles';

/** Links to other articles. One that is in the library opens in the Reader. */
export function RelatedBox({ block }: { block: RelatedBlock }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const findArticleId = useArticleIdLookup();
  const openLink = useOpenLink();
  const { mutate: openRelatedLink } = useCommand({
    mutationFn: findArticleId,
    onSuccess(articleId, url) {
      if (articleId === undefined) openLink(url);
      else navigation.dispatch(StackActions.push('Reader', { articleId }));
    },
  });

  return (
    <View style={styles.relatedBox}>
      <View style={styles.relatedHeader}>
        <Text variant="sectionLabel" color="onSurfaceVariant" role="heading">
          Related stories
        </Text>
        <IconLabel icon={VolumeX} label="Not read aloud" />
      </View>
      {block.links.map(({ title, url }, index) => (
        <Touchable
          key={index}
          kind="row"
          role="link"
          onPress={() => openRelatedLink(url)}
          style={[styles.relatedLink, index > 0 && styles.separatedLink]}
        >
          <BidiText text={title} variant="headline" style={styles.fill} />
          <Icon icon={ChevronRight} size={16} color="onSurfaceVariant" />
        </Touchable>
      ))}
    </View>
  );
}
