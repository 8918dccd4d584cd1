import { useLayoutState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme';
import { truncateText } from '../../utils/truncateText';
import { useStyles } from './ShowDetailScreen.styles';

const COLLAPSED_LENGTH = 85;

export function ShowDescription({ description }: { description: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  const textProps = {
    variant: 'secondary',
    color: 'onSurfaceVariant',
    style: useStyles().centeredText,
  } as const;
  if (description.length <= COLLAPSED_LENGTH) {
    return <Text {...textProps}>{description}</Text>;
  }

  return (
    <Touchable
      hitSlop={SPACING.sm}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text {...textProps}>
        {isExpanded ? description : truncateText(description, COLLAPSED_LENGTH)}{' '}
        <Text variant="label" color="primary">
          {isExpanded ? 'Less' : 'More'}
        </Text>
      </Text>
    </Touchable>
  );
}
