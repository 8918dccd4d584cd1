import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { GoogleAttribution } from './GoogleAttribution';
import { LanguageSection } from './LanguageSection';
import { ModeSection } from './ModeSection';

export function TranslationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Translation" />
      <ScrollColumn>
        <LanguageSection />
        <ModeSection />
        <GoogleAttribution />
      </ScrollColumn>
    </Screen>
  );
}
