import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import type { QueryState } from './QueryContent';

interface InlineQueryStatusProps {
  query: QueryState;
  loadingText: string;
  offlineText: string;
}

/** `QueryPlaceholder` as one line, for a check that runs inside a form. */
export function InlineQueryStatus({
  query,
  loadingText,
  offlineText,
}: InlineQueryStatusProps): ReactNode {
  const { t } = useTranslation();
  const { error, isPaused, refetch } = query;

  if (isPaused) return <Banner icon="cloud-offline-outline" text={offlineText} />;
  if (!error) return <Text variant="detail">{loadingText}</Text>;
  return (
    <Banner text={describeError(error)} action={{ label: t('common.retry'), onPress: refetch }} />
  );
}
