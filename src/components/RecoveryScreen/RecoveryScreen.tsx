import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../playback/playbackStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ModalHost } from '../ModalLayer';
import { Screen } from '../Screen';
import { styles } from './RecoveryScreen.styles';

interface RecoveryScreenProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Replaces the whole app with a failure and its remedies, `children`. Playback continues behind it. */
export function RecoveryScreen({ title, message, children }: RecoveryScreenProps): ReactNode {
  const { playback } = useServices();
  const isPlaying = usePlaybackState(selectIsPlaying);
  return (
    <ModalHost>
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState icon={TriangleAlert} title={title} message={message}>
            <View style={styles.actions}>
              {children}
              {isPlaying && (
                <Button
                  variant="text"
                  icon={Pause}
                  label="Pause audio"
                  onPress={playback.pausePlayback}
                />
              )}
            </View>
          </EmptyState>
        </ScrollView>
      </Screen>
    </ModalHost>
  );
}
