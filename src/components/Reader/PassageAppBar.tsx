import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { getPassageText } from '../../articles/passages';
import { useServices } from '../../hooks/useServices';
import { useSummarizeAction } from '../../hooks/useSummarizeAction';
import { useCommand } from '../../queries/useCommand';
import type { Article } from '../../types';
import { SelectionBar } from '../SelectionBar';
import type { PassageSelection } from './usePassageSelection';

interface PassageAppBarProps {
  article: Article;
  selection: PassageSelection;
  onClose: () => void;
}

/** Replaces the Reader's app bar while sentences are selected. */
export function PassageAppBar({ article, selection, onClose }: PassageAppBarProps): ReactNode {
  const navigation = useNavigation();
  const { notices, shareText } = useServices();
  const passage = getPassageText(selection.sentences, selection.narration.document.blocks);
  const sentences = selection.sentences.flatMap(({ text, isCue }) => (isCue ? [] : text));
  const { language } = selection.narration;
  const summarizeAction = useSummarizeAction({ articleIds: [article.id], passage });
  const { mutate: copyPassage } = useCommand({
    mutationFn: () => setStringAsync(passage),
    onSuccess() {
      notices.showNotice('Copied');
      onClose();
    },
  });
  const { mutate: sharePassage } = useCommand({
    mutationFn: () => shareText(`“${passage}”\n${article.url ?? article.title}`),
  });

  return (
    <SelectionBar
      selectedCount={sentences.length}
      actions={[
        summarizeAction,
        {
          label: 'Fix pronunciation',
          icon: Speech,
          onPress: () =>
            navigation.navigate('PronunciationForm', { selection: { sentences, language } }),
        },
        { label: 'Copy', icon: Copy, onPress: copyPassage },
        { label: 'Share', icon: Share2, onPress: sharePassage },
      ]}
      onClose={onClose}
    />
  );
}
