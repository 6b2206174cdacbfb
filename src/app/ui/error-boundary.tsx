import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { NewerSchemaError } from '../data/local/schema-guard';
import { useTranslation } from '../text/use-translation';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { StandalonePage } from './standalone-page';
import { Text } from './text';

function ErrorPage({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const textKey = error instanceof NewerSchemaError ? 'sync.newerSchema' : 'common.crash';
  return (
    <StandalonePage>
      <EmptyState icon={TriangleAlert} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
        <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
        <Text variant="caption" color="muted" isCentered selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </StandalonePage>
  );
}

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    return failure ? (
      <ErrorPage error={failure.error} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
