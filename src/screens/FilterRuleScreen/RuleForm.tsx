import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ScrollColumn } from '../../components/ScrollColumn';
import type { FilterRuleDraft } from '../../database/repositories/filterRuleRepository';
import { validateRule } from '../../filters/validateRule';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { RuleFields } from './RuleFields';
import { styles } from './RuleForm.styles';
import { RulePreview } from './RulePreview';

interface RuleFormProps {
  initialRule: FilterRuleDraft;
  storedRules: FilterRuleDraft[];
}

const PREVIEW_DELAY_MS = 250;

export function RuleForm({ initialRule, storedRules }: RuleFormProps): ReactNode {
  const { filters } = useServices();
  const navigation = useNavigation();
  const isProUnlocked = useIsProUnlocked();
  const [rule, setRule] = useState(initialRule);
  // Saving adds `rule` to `storedRules`, where it would count as its own duplicate.
  const [initialRules] = useState(storedRules);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const debouncedRule = useDebouncedValue(rule, PREVIEW_DELAY_MS);
  const errorMessage = validateRule(debouncedRule, initialRules);
  const save = useCommand({ mutationFn: () => filters.saveRule(rule) });

  // An effect, so that `DiscardGuard` is inactive by the time the screen closes.
  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  function submitRule(): void {
    setIsSubmitted(true);
    if (validateRule(rule, initialRules) === null) save.mutate();
  }

  const isChanged = (['field', 'op', 'value', 'action'] as const).some(
    (key) => rule[key] !== initialRule[key],
  );
  return (
    <>
      <AppBar title={rule.id === undefined ? 'New rule' : 'Edit rule'}>
        <View style={styles.saveButton}>
          <Button
            label="Save"
            isDisabled={!isProUnlocked}
            isLoading={save.isPending}
            onPress={submitRule}
          />
        </View>
      </AppBar>
      <ScrollColumn>
        {!isProUnlocked && (
          <Banner
            icon={Lock}
            title="Filter rules need PRO"
            action={{ label: 'Unlock', onPress: () => navigation.navigate('Pro') }}
          />
        )}
        <RuleFields
          rule={rule}
          errorMessage={isSubmitted || debouncedRule.value !== '' ? errorMessage : null}
          onChange={(changes) => setRule({ ...rule, ...changes })}
        />
        <RulePreview rule={errorMessage === null ? debouncedRule : null} />
      </ScrollColumn>
      <DiscardGuard isActive={isChanged && rule.value !== '' && !save.isSuccess} />
    </>
  );
}
