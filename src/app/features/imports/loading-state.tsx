import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { ApiError } from '../../data/api/http';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { describeRequestError } from '../../ui/describe-request-error';
import { Row } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const FINAL_STATUSES = [404, 409, 413, 422];

/** Shows that `query` is loading, or why it failed. */
export function LoadingState({ query: { error, refetch } }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  if (!error) {
    return (
      <Row role="status">
        <ActivityIndicator aria-hidden color={colors.ink} />
        <Text color="muted">{t('imports.statuses.planning')}</Text>
      </Row>
    );
  }
  const action =
    error instanceof ApiError && FINAL_STATUSES.includes(error.status)
      ? { label: t('imports.otherFile'), onPress: navigation.goBack }
      : { label: t('common.retry'), onPress: () => refetch() };
  return <Banner tone="red" message={describeRequestError(t, error)} action={<Button variant="plain" {...action} />} />;
}
