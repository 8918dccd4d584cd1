import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';
import { useStyles } from './SpokenText.styles';

/** Highlights the sentence that the voice is speaking. It nests inside a `Text`. */
export function SpokenText({ children }: PropsWithChildren): ReactNode {
  return (
    <Text testID="spoken-sentence" style={useStyles().highlight}>
      {children}
    </Text>
  );
}
