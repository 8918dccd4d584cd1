import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogEntry } from '../../../api/catalogApi';
import { Button } from '../../../components/Button';
import { useServices } from '../../../hooks/useServices';
import { followLineup } from '../../../library/lineup';
import { useCommand } from '../../../queries/useCommand';
import { useStyles } from './TopicPicker.styles';

interface FollowLineupButtonProps {
  entries: CatalogEntry[];
  isDisabled: boolean;
}

export function FollowLineupButton({ entries, isDisabled }: FollowLineupButtonProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const navigation = useNavigation();
  const command = useCommand({
    mutationFn: () => followLineup(services, entries),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const hasSite = entries.some(({ kind }) => kind !== 'podcast');

  return (
    <View style={styles.footer}>
      <Button
        icon={hasSite ? Play : undefined}
        isIconFilled
        label={`Follow ${entries.length}${hasSite ? ' and listen' : ''}`}
        isDisabled={isDisabled || entries.length === 0}
        isLoading={command.isPending}
        onPress={command.mutate}
      />
    </View>
  );
}
