import { type ComponentProps, createContext, type ReactNode, use } from 'react';
import { RichTextView } from '../RichTextView';

export type BlockTextProps = ComponentProps<typeof RichTextView>;

/** `NarratedList` provides a renderer whose sentences respond to presses. */
export const BlockTextRendererContext = createContext<(props: BlockTextProps) => ReactNode>(
  (props) => <RichTextView {...props} />,
);

/** A note, caption or post. `content` must be one of the parts that `getBlockText` joins. */
export function BlockText(props: BlockTextProps): ReactNode {
  const renderText = use(BlockTextRendererContext);
  return renderText(props);
}
