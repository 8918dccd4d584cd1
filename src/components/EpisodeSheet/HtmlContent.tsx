import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { parseBlocks } from '../../articles/parseBlocks';
import { useSetting } from '../../hooks/useSetting';
import { BlockView } from '../BlockView';
import { styles } from './HtmlContent.styles';

interface HtmlContentProps {
  html: string;
  /** Resolves relative links. */
  baseUrl?: string | null;
}

/** Short untrusted HTML, such as an episode's notes, as native blocks. It does not scroll. */
export function HtmlContent({ html, baseUrl }: HtmlContentProps): ReactNode {
  const [textSize] = useSetting('textSize');
  const blocks = useMemo(() => parseBlocks(html, baseUrl), [html, baseUrl]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <View key={index}>
          <BlockView block={block} fontSize={textSize} />
        </View>
      ))}
    </View>
  );
}
