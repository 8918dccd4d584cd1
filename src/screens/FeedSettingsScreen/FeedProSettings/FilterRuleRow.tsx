import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { FilterRuleListItem } from '../../../database/repositories/filterRuleRepository';
import { ACTION_LABELS, describeCondition } from '../../../filters/ruleLabels';
import { useIsProUnlocked } from '../../../hooks/useIsProUnlocked';
import { useServices } from '../../../hooks/useServices';
import { useCommand } from '../../../queries/useCommand';
import { formatArticleCount, joinMetadata } from '../../../utils/formatting';

export function FilterRuleRow({ rule }: { rule: FilterRuleListItem }): ReactNode {
  const { filters, notices } = useServices();
  const navigation = useNavigation();
  const isProUnlocked = useIsProUnlocked();
  const { mutate: deleteRule } = useCommand({
    mutationFn: () => filters.deleteRule(rule),
    onSuccess: (undoDeletion) =>
      notices.showNotice('Rule deleted', { label: 'Undo', onPress: undoDeletion }),
  });

  function openRule(): void {
    if (isProUnlocked) navigation.navigate('FilterRule', { feedId: rule.feedId, ruleId: rule.id });
    else navigation.navigate('Pro');
  }

  const title = describeCondition(rule);
  const isHideRule = rule.action === 'hide';
  return (
    <ListRow
      icon={isHideRule ? EyeOff : Check}
      title={title}
      subtitle={joinMetadata(
        ACTION_LABELS[rule.action],
        isHideRule && formatArticleCount(rule.hiddenCount),
      )}
      trailing={isProUnlocked ? null : <Badge value="PRO" />}
      accessory={
        <IconButton
          icon={Trash}
          label={`Delete rule: ${title}`}
          color="onSurfaceVariant"
          onPress={deleteRule}
        />
      }
      onPress={openRule}
    />
  );
}
