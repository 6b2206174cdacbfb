import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Heading } from './text';
import { createThemedStyles, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

export function Card({ children, onPress }: PropsWithChildren<{ onPress?(): void }>) {
  const styles = useStyles();
  const style = [styles.card, styles.padded];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable role="button" onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

/** A card without padding, with a divider between its children, which are usually `ListRow`s. */
export function CardList({ children }: PropsWithChildren) {
  const styles = useStyles();
  if (isValidElement(children)) return <View style={[styles.card, styles.clipped]}>{children}</View>;
  return (
    <View style={[styles.card, styles.clipped]}>
      {/* Every row has a top border, and the negative margin clips the first. */}
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

export function Section({ title, action, children }: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Stack gap="sm">
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Heading>{title}</Heading>
        {action}
      </Row>
      {children ? <Stack>{children}</Stack> : null}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.lg, borderWidth: 1, borderColor: colors.line },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.line },
}));
