import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type PropsWithChildren, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { ScrollToViewContext } from '../scroll-to-view';
import { Text } from '../text';
import { SPACE } from '../theme';
import { useAnnouncement } from '../use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface FocusableFrameProps extends FieldFrameProps {
  /** A form focuses its first invalid field. One without a text input scrolls into view instead. */
  ref?: Ref<{ focus(): void }>;
}

export function FieldFrame({ label, hint, error, ref, children }: PropsWithChildren<FocusableFrameProps>) {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }), [scrollToView]);
  useAnnouncement(error);
  return (
    <View ref={viewRef} collapsable={false} style={{ gap: SPACE.sm }}>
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
    </View>
  );
}
