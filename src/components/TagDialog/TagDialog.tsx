import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { ACCENT_COLORS } from '../../theme';
import type { Tag } from '../../types';
import { PromptDialog } from '../PromptDialog';
import { TagSwatch } from '../TagSwatch';
import { Touchable } from '../Touchable';
import { styles } from './TagDialog.styles';

interface TagDialogProps {
  /** The tag to edit. Without it, the dialog creates one. */
  tag?: Tag;
  onSaved?: (tag: Tag) => void;
  onClose: () => void;
}

export function TagDialog({ tag, onSaved, onClose }: TagDialogProps): ReactNode {
  const { tags } = useServices();
  const [selectedColor, setSelectedColor] = useState(tag?.color ?? ACCENT_COLORS.Ochre);
  return (
    <PromptDialog
      title={tag ? 'Edit tag' : 'New tag'}
      fieldLabel="Name"
      initialValue={tag?.name}
      confirmLabel={tag ? 'Save' : 'Create'}
      onSubmit={(name) => tags.saveTag({ id: tag?.id, name, color: selectedColor }).then(onSaved)}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Colour" style={styles.colors}>
        {Object.entries(ACCENT_COLORS).map(([colorName, color]) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={colorName}
            aria-checked={color === selectedColor}
            onPress={() => setSelectedColor(color)}
            style={styles.color}
          >
            <TagSwatch color={color} icon={color === selectedColor ? Check : null} />
          </Touchable>
        ))}
      </View>
    </PromptDialog>
  );
}
