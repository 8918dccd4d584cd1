import { Image } from 'expo-image';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { BackupRestorer } from '../../components/BackupRestorer';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../types';
import { useStyles } from './OnboardingScreen.styles';
import { Tagline } from './Tagline';

const CHOICES = [
  {
    icon: Search,
    title: 'Search sites',
    subtitle: 'Pick topics or find a publication',
    route: { name: 'AddSource', params: { tab: 'search', showsTopics: true } },
  },
  {
    icon: FileUp,
    title: 'Import OPML',
    subtitle: 'Move from another reader',
    route: { name: 'AddSource', params: { tab: 'opml' } },
  },
  {
    icon: RefreshCw,
    title: 'Connect service',
    subtitle: 'Feedbin, FreshRSS and more',
    route: { name: 'AccountForm' },
  },
] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const styles = useStyles();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');

  /** Replaces this screen with Home, so that Back from `nextRoute` leads there. */
  function completeOnboarding(nextRoute?: (typeof CHOICES)[number]['route']): void {
    setHasCompletedOnboarding(true);
    navigation.reset({ routes: [{ name: 'Tabs' }, ...(nextRoute ? [nextRoute] : [])] });
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image
            source={require('../../../assets/logo.png')}
            accessibilityLabel=""
            style={styles.logo}
          />
          <Text variant="sheetTitle">Earshot</Text>
        </View>
        <View style={styles.introduction}>
          <Tagline />
          <Text color="onSurfaceVariant">
            Stories and podcasts in one playlist, on foot or in the car. No account needed.
          </Text>
        </View>
        <BackupRestorer
          replacesLibrary={false}
          onRestored={completeOnboarding}
          renderControl={({ pickBackup, isChecking }) => (
            <Card>
              {CHOICES.map(({ route, ...row }) => (
                <ListRow key={row.title} {...row} onPress={() => completeOnboarding(route)} />
              ))}
              <ListRow
                icon={ArchiveRestore}
                title="Restore a backup"
                subtitle="Bring your library to this device"
                trailing={isChecking ? <Spinner label="Checking the backup" /> : undefined}
                onPress={pickBackup}
              />
            </Card>
          )}
        />
        <Button variant="text" label="Skip for now" onPress={completeOnboarding} />
      </ScrollView>
    </Screen>
  );
}
