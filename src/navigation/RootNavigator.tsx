import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { ModalHost } from '../components/ModalLayer';
import { SettingsResetDialog } from '../components/SettingsResetDialog';
import { usePreloadPlayback } from '../hooks/usePreloadPlayback';
import { useServices } from '../hooks/useServices';
import { useSetting } from '../hooks/useSetting';
import { AccountFormScreen } from '../screens/AccountFormScreen';
import { AccountsScreen } from '../screens/AccountsScreen';
import { AddSourceScreen } from '../screens/AddSourceScreen';
import { AiKeysScreen } from '../screens/AiKeysScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { FeedSettingsScreen } from '../screens/FeedSettingsScreen';
import { FilterRuleScreen } from '../screens/FilterRuleScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PodcastCategoriesScreen } from '../screens/PodcastCategoriesScreen';
import { PodcastSettingsScreen } from '../screens/PodcastSettingsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { PronunciationFormScreen } from '../screens/PronunciationFormScreen';
import { PronunciationsScreen } from '../screens/PronunciationsScreen';
import { ProScreen } from '../screens/ProScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { ServerSettingsScreen } from '../screens/ServerSettingsScreen';
import { ShowDetailScreen } from '../screens/ShowDetailScreen';
import { ShowsScreen } from '../screens/ShowsScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { SummariesScreen } from '../screens/SummariesScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { TagsScreen } from '../screens/TagsScreen';
import { TranslationSettingsScreen } from '../screens/TranslationSettingsScreen';
import { VoiceSettingsScreen } from '../screens/VoiceSettingsScreen';
import { useColors } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import type { StackParams } from '../types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const colors = useColors();
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const { imports } = useServices();
  useEffect(() => imports.receiveSharedLinks(), [imports]);
  usePreloadPlayback();

  return (
    <NavigationContainer theme={createNavigationTheme(colors)}>
      {/* Sheets and dialogs render in this host, where they can use the navigation context. */}
      <ModalHost>
        <Stack.Navigator
          initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="AddSource" component={AddSourceScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="FeedSettings" component={FeedSettingsScreen} />
          <Stack.Screen name="FilterRule" component={FilterRuleScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="PodcastCategories" component={PodcastCategoriesScreen} />
          <Stack.Screen name="Shows" component={ShowsScreen} />
          <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
          <Stack.Screen name="PodcastSettings" component={PodcastSettingsScreen} />
          <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
          <Stack.Screen name="Pronunciations" component={PronunciationsScreen} />
          <Stack.Screen name="PronunciationForm" component={PronunciationFormScreen} />
          <Stack.Screen name="Accounts" component={AccountsScreen} />
          <Stack.Screen name="AccountForm" component={AccountFormScreen} />
          <Stack.Screen name="Pro" component={ProScreen} />
          <Stack.Screen name="Summaries" component={SummariesScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="AiKeys" component={AiKeysScreen} />
          <Stack.Screen name="TranslationSettings" component={TranslationSettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="ServerSettings" component={ServerSettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
        <SettingsResetDialog />
      </ModalHost>
    </NavigationContainer>
  );
}
