import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ProductBlock } from '../../articles/blocks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinMetadata } from '../../utils/formatting';
import { getDisplayHost } from '../../utils/urls';
import { ArticleImageView } from '../ArticleImageView';
import { Card } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './BlockView.styles';

interface ProductCardProps {
  block: ProductBlock;
  articleId: number | undefined;
}

export function ProductCard({ block, articleId }: ProductCardProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Card>
      <Touchable kind="card" role="link" onPress={() => openLink(block.url)} style={styles.product}>
        {block.image && (
          <ArticleImageView image={block.image} articleId={articleId} style={styles.productImage} />
        )}
        <View style={styles.fill}>
          <Text variant="bodyMedium">{block.name}</Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {joinMetadata(block.price, getDisplayHost(block.url))}
          </Text>
        </View>
        <View style={styles.productAction}>
          <Text variant="label" color="primary">
            View
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}
