import { type ReactNode, useState } from 'react';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { truncateText } from '../../utils/truncateText';

const COLLAPSED_LENGTH = 130;

export function ShowDescription({ description }: { description: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description.length <= COLLAPSED_LENGTH) {
    return <Text color="onSurfaceVariant">{description}</Text>;
  }

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text color="onSurfaceVariant">
        {isExpanded ? description : truncateText(description, COLLAPSED_LENGTH)}{' '}
        <Text variant="bodyBold" color="primary">
          {isExpanded ? 'Less' : 'More'}
        </Text>
      </Text>
    </Touchable>
  );
}
