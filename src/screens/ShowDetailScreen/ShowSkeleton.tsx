import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { DelayedContent } from '../../components/DelayedContent';
import { useStyles } from './ShowDetailScreen.styles';

const ROW_COUNT = 4;

/** Stands for the episodes, and with `hasHeader` also for the show above them. */
export function ShowSkeleton({ hasHeader = false }: { hasHeader?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <DelayedContent>
      <View role="progressbar" aria-label="Loading" accessible style={styles.header}>
        {hasHeader && <HeaderSkeleton />}
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Fragment key={index}>
            <View style={[styles.lineSkeleton, styles.metadataSkeleton]} />
            <View style={styles.lineSkeleton} />
          </Fragment>
        ))}
      </View>
    </DelayedContent>
  );
}

function HeaderSkeleton(): ReactNode {
  const styles = useStyles();
  const buttonStyle = [styles.lineSkeleton, styles.button, styles.buttonSkeleton];
  return (
    <>
      <View style={styles.coverSkeleton} />
      <View style={[styles.lineSkeleton, styles.titleSkeleton]} />
      <View style={styles.lineSkeleton} />
      <View style={styles.buttons}>
        <View style={buttonStyle} />
        <View style={buttonStyle} />
      </View>
    </>
  );
}
