import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './Card.styles';

interface CardProps extends PropsWithChildren {
  /** `rows` draws a hairline between children; `padded` insets and spaces them. */
  layout?: 'rows' | 'padded';
}

export function Card({ children, layout = 'rows' }: CardProps): ReactNode {
  const styles = useStyles();
  if (layout === 'padded') return <View style={[styles.card, styles.padded]}>{children}</View>;

  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
