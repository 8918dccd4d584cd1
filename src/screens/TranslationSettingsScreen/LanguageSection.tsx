import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { TARGET_LANGUAGES } from '../../translation/languages';
import { getLanguageName } from '../../utils/locales';

const LANGUAGE_OPTIONS = TARGET_LANGUAGES.map((value) => ({
  value,
  label: getLanguageName(value),
})).sort((first, second) => first.label.localeCompare(second.label));

export function LanguageSection(): ReactNode {
  const { locale } = useServices();
  const [targetLang, setTargetLang] = useSetting('targetLang');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceOption = {
    value: null,
    label: 'Same as your device',
    detail: getLanguageName(locale.languageCode),
  };

  return (
    <Section
      title="Language"
      note="A translated story is read aloud by your voice for this language."
    >
      <Card>
        <ListRow
          icon={Languages}
          title="Translate into"
          subtitle={getLanguageName(targetLang ?? locale.languageCode)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <OptionSheet
          title="Translate into"
          options={[deviceOption, ...LANGUAGE_OPTIONS]}
          selectedValue={targetLang}
          onSelect={setTargetLang}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
