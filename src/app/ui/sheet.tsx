import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../text/use-translation';
import { IconButton } from './button';
import { CardList } from './card';
import type { Glyph } from './icon';
import { Row } from './layout';
import { ListRow } from './list-row';
import { Heading } from './text';
import { createThemedStyles, RADIUS, SPACE, useIsWideLayout } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
}

/** A `Sheet` around content that does its own scrolling. */
export function SheetFrame({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, isWide && styles.centered]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, isWide ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet on a phone, and a centred dialog in the wide layout. Render it only while it is open. */
export function Sheet({ children, ...frameProps }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

export interface SheetAction {
  label: string;
  hint?: string;
  icon: Glyph;
  onPress(): void;
}

export function ActionList({ actions, onBeforePress }: { actions: SheetAction[]; onBeforePress?(): void }) {
  return (
    <CardList>
      {actions.map(({ label, hint, icon, onPress }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={hint}
          icon={icon}
          onPress={() => {
            onBeforePress?.();
            onPress();
          }}
        />
      ))}
    </CardList>
  );
}

export function ActionSheet({
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<SheetProps & { actions: SheetAction[] }>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ActionList actions={actions} onBeforePress={onClose} />
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    backgroundColor: colors.paper,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  dialog: { borderRadius: RADIUS.lg },
  header: { justifyContent: 'space-between', paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingTop: SPACE.sm },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
