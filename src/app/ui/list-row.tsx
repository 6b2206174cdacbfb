import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** Inside the pressable area, after the text. Replaces the chevron. */
  accessory?: ReactNode;
  /** Controls with their own action, outside the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  accessory,
  leadingControl,
  trailingControl,
  children,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon glyph={icon} color="muted" />}
      <Stack gap="xs" fills>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {accessory ?? (onPress && !trailingControl && <Icon glyph={ChevronRight} color="muted" size={20} />)}
    </>
  );
  return (
    <Row wraps gap="none" style={styles.row}>
      {leadingControl}
      {onPress ? (
        <Touchable role="button" onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingHorizontal: SPACE.sm },
  trailingControl: { paddingVertical: SPACE.xs },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    // With large text, a trailing button wraps to its own line instead of narrowing the text further.
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
