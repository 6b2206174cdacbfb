import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapValues } from '../../domain/collections';
import { SPACE, useIsWideLayout } from './theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Stack({ gap = 'md', fills, style, ...props }: FlexProps) {
  return <View {...props} style={[gapStyles[gap], fills && styles.fill, style]} />;
}

export function Row({ wraps, gap = 'sm', fills, style, ...props }: FlexProps & { wraps?: boolean }) {
  return <View {...props} style={[styles.row, gapStyles[gap], wraps && styles.wrap, fills && styles.fill, style]} />;
}

/** Side by side in the wide layout, `primary` above `secondary` on a phone. */
export function Columns({ primary, secondary }: { primary: ReactNode; secondary: ReactNode }) {
  if (!useIsWideLayout()) {
    return (
      <Stack gap="xl">
        {primary}
        {secondary}
      </Stack>
    );
  }
  return (
    <Row gap="xl" style={styles.columns}>
      <Stack gap="xl" fills>
        {primary}
      </Stack>
      <Stack gap="xl" fills>
        {secondary}
      </Stack>
    </Row>
  );
}

/** Two short fields of equal width, side by side. */
export function FieldPair({ children }: PropsWithChildren) {
  return (
    <Row gap="md" style={styles.columns}>
      {Children.map(children, (child) => (
        <Stack fills>{child}</Stack>
      ))}
    </Row>
  );
}

const gapStyles = StyleSheet.create(mapValues({ ...SPACE, none: undefined }, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { alignItems: 'flex-start' },
});
