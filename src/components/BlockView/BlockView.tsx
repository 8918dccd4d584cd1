import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { applyDefaultCaption, type Block } from '../../articles/blocks';
import { BlockText } from '../BlockText';
import { DataTable } from '../DataTable';
import { Gallery } from '../Gallery';
import { MediaCard } from '../MediaCard';
import { getBlockFont, Paragraph } from '../Paragraph';
import { Text } from '../Text';
import { TextSpans } from '../TextSpans';
import { useStyles } from './BlockView.styles';
import { ProductCard } from './ProductCard';
import { RelatedBox } from './RelatedBox';

interface BlockViewProps {
  block: Block;
  fontSize: number;
  /** The article whose saved images are used. */
  articleId?: number;
}

export function BlockView({ block, fontSize, articleId }: BlockViewProps): ReactNode {
  const styles = useStyles();
  switch (block.type) {
    case 'text':
      return (
        <Paragraph block={block} fontSize={fontSize}>
          <TextSpans
            text={block.text}
            spans={block.spans}
            font={getBlockFont(block)}
            fontSize={fontSize}
          />
        </Paragraph>
      );
    case 'image':
      return <Gallery images={[block.image]} articleId={articleId} />;
    case 'gallery': {
      const images = block.images.map((image) => applyDefaultCaption(image, block.caption));
      return <Gallery images={images} articleId={articleId} />;
    }
    case 'media':
      return <MediaCard block={block} />;
    case 'table':
      return <DataTable block={block} />;
    case 'product':
      return <ProductCard block={block} articleId={articleId} />;
    case 'related':
      return <RelatedBox block={block} />;
    case 'note':
      return <BlockText content={block.content} variant="secondary" color="onSurfaceVariant" />;
    case 'divider':
      return <View role="separator" style={styles.divider} />;
    case 'code':
      return (
        <ScrollView horizontal style={styles.codeBox}>
          <Text variant="secondary" selectable style={styles.code}>
            {block.code}
          </Text>
        </ScrollView>
      );
  }
}
