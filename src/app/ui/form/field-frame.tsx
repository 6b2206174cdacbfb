import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { Icon } from '../icon';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Row role="alert" aria-live="polite">
          <Icon glyph={CircleAlert} color="redText" size={18} />
          <Text variant="label" color="redText">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
