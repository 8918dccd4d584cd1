import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSummarizeAction } from '../../hooks/useSummarizeAction';
import { useCommand } from '../../queries/useCommand';
import { AppBar } from '../AppBar';
import { IconButton } from '../IconButton';
import { SaveButton } from '../SaveButton';
import { AppearanceSheet } from './AppearanceSheet';
import { ReaderMenu, type ReaderMenuProps } from './ReaderMenu';
import { TranslateButton } from './TranslateButton';

interface ReaderAppBarProps extends ReaderMenuProps {
  hasBackButton: boolean;
}

export function ReaderAppBar({ hasBackButton, ...menuProps }: ReaderAppBarProps): ReactNode {
  const { id, saved } = menuProps.article;
  const summarizeAction = useSummarizeAction({ articleIds: [id] });
  const { articles } = useServices();
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const { mutate: toggleSaved } = useCommand({
    mutationFn: () => articles.setSaved([id], !saved),
  });

  return (
    <AppBar leading={hasBackButton ? undefined : null}>
      <IconButton
        icon={CaseSensitive}
        label="Appearance"
        onPress={() => setIsAppearanceOpen(true)}
      />
      <TranslateButton article={menuProps.article} />
      <IconButton {...summarizeAction} />
      <SaveButton isSaved={saved} onPress={toggleSaved} />
      <ReaderMenu {...menuProps} />
      {isAppearanceOpen && <AppearanceSheet onClose={() => setIsAppearanceOpen(false)} />}
    </AppBar>
  );
}
