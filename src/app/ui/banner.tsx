import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

const TONE_ICONS = { grey: Info, green: CircleCheck, amber: TriangleAlert, red: OctagonAlert };

export type Tone = keyof typeof TONE_ICONS;

export function Banner({ tone = 'grey', message, action }: { tone?: Tone; message: string; action?: ReactNode }) {
  const colors = useColors();
  return (
    <Row
      wraps
      gap="none"
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row gap="md" style={styles.message}>
        <Icon glyph={TONE_ICONS[tone]} color={`${tone}Text`} size={20} />
        <Text variant="caption" color={`${tone}Text`}>
          {message}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

export function Badge({ tone = 'grey', label, icon }: { tone?: Tone; label: string; icon?: Glyph }) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon glyph={icon} color={`${tone}Text`} size={16} />}
      <Text variant="label" color={`${tone}Text`} maxFontSizeMultiplier={1.75}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: SPACE.sm },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
