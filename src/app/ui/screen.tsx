import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SearchX from 'lucide-react-native/icons/search-x';
import { type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mapValues } from '../../domain/collections';
import { useDevice } from '../data/contexts';
import { useTranslation } from '../text/use-translation';
import { IconButton } from './button';
import { DelayedSpinner } from './delayed-spinner';
import { EmptyState } from './empty-state';
import { Row, Stack } from './layout';
import { ScrollToViewContext } from './scroll-to-view';
import { Heading, Text } from './text';
import { CONTENT_MAX_WIDTH, createThemedStyles, SPACE, useIsWideLayout } from './theme';
import { UndoBar } from './undo-bar';

export const ASIDE_WIDTH = 380;

export interface ScreenFrameProps {
  title: string;
  /** A string, or an element such as the sync line. */
  subtitle?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action. It stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Forms are `narrow`. Lists and dashboards are `wide`, and use two columns from 900 px. */
  width?: keyof typeof CONTENT_MAX_WIDTH;
}

const columnStyles = StyleSheet.create(
  mapValues(CONTENT_MAX_WIDTH, (maxWidth) => ({ width: '100%', maxWidth, alignSelf: 'center' }) as const),
);

export function getColumnStyle(width: ScreenFrameProps['width'] = 'narrow') {
  return columnStyles[width];
}

/** Header, footer and safe areas around content that does its own scrolling. */
export function ScreenFrame({
  title,
  subtitle,
  actions,
  footer,
  width,
  hasAside,
  children,
}: PropsWithChildren<ScreenFrameProps & { hasAside?: boolean }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { setWindowTitle } = useDevice();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  // A tab's screen has no Back button, and the tab bar below it covers the bottom inset.
  const isTabScreen = navigation.getParent() !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top + (isWide ? SPACE.md : 0),
    paddingBottom: isTabScreen && !isWide ? 0 : insets.bottom,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  useFocusEffect(useCallback(() => setWindowTitle?.(title), [setWindowTitle, title]));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Stack gap="none" fills role="main" style={safeAreaPadding}>
        <Row gap="none" style={[styles.header, isTabScreen && styles.tabHeader, getColumnStyle(width)]}>
          {!isTabScreen && <IconButton label={t('common.back')} icon={ArrowLeft} onPress={navigation.goBack} />}
          <Stack gap="none" fills>
            <Heading
              level={1}
              variant={isTabScreen || isWide ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Heading>
            {typeof subtitle === 'string' ? (
              <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Stack>
          {actions}
        </Row>
        <Stack gap="none" fills>
          {children}
        </Stack>
        <UndoBar />
        {footer ? (
          <View style={styles.footer}>
            <Stack
              gap="sm"
              style={[
                styles.footerContent,
                hasAside ? [getColumnStyle(width), styles.listFooter] : getColumnStyle('narrow'),
              ]}
            >
              {footer}
            </Stack>
          </View>
        ) : null}
      </Stack>
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...frameProps }: PropsWithChildren<ScreenFrameProps>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACE.sm, animated: false }),
    );
  }, []);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
        <View ref={contentRef} collapsable={false} style={[styles.content, getColumnStyle(frameProps.width)]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

/** Replaces a screen whose query has no result yet (undefined) or found nothing to show (null). */
export function FallbackScreen({ result }: { result: null | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (result === undefined) {
    return (
      <View style={[styles.screen, styles.centered]}>
        <DelayedSpinner />
      </View>
    );
  }
  return (
    <Screen title={t('common.unavailable.title')}>
      <EmptyState icon={SearchX} title={t('common.unavailable.heading')} message={t('common.unavailable.message')} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  centered: { justifyContent: 'center' },
  header: { minHeight: 60, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xs },
  tabHeader: { paddingLeft: SPACE.lg, paddingTop: SPACE.md },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.line },
  listFooter: { paddingLeft: ASIDE_WIDTH + SPACE.lg },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
