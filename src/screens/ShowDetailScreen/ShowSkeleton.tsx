import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ShowDetailScreen.styles';

const ROW_COUNT = 4;

export function ShowSkeleton(): ReactNode {
  const styles = useStyles();
  const buttonStyle = [styles.lineSkeleton, styles.button, styles.buttonSkeleton];
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.header}>
      <View style={styles.coverSkeleton} />
      <View style={[styles.lineSkeleton, styles.titleSkeleton]} />
      <View style={styles.lineSkeleton} />
      <View style={styles.buttons}>
        <View style={buttonStyle} />
        <View style={buttonStyle} />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Fragment key={index}>
          <View style={[styles.lineSkeleton, styles.metadataSkeleton]} />
          <View style={styles.lineSkeleton} />
        </Fragment>
      ))}
    </View>
  );
}
