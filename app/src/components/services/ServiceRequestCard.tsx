import type { ServiceRequest } from '@lintel/core/contract/service-requests';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimestamp } from '../../hooks/useTimestamp';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ItemSummary, type ItemSummaryProps } from '../ui/ItemSummary';
import { LinkedText } from '../ui/LinkedText';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Stack';
import { InsetPanel } from './InsetPanel';

const TONE_BY_STATUS = {
  open: 'info',
  done: 'success',
  cancelled: 'neutral',
  declined: 'danger',
} as const;

interface ServiceRequestCardProps
  extends PropsWithChildren, Pick<ItemSummaryProps, 'leading' | 'title' | 'detail'> {
  request: ServiceRequest;
}

/** `children` are the actions, which are shown while the request is open. */
export function ServiceRequestCard({
  request,
  detail,
  children,
  ...summary
}: ServiceRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const timestamp = useTimestamp(request.createdAt);
  const status = request.declined ? 'declined' : request.status;

  return (
    <Card style={styles.card}>
      <ItemSummary
        {...summary}
        detail={joinDetails(detail, timestamp)}
        trailing={
          <Pill tone={TONE_BY_STATUS[status]} label={t(`serviceRequests.statuses.${status}`)} />
        }
      />
      <LinkedText text={request.text} />
      {request.reply !== null && (
        <InsetPanel title={t('serviceRequests.reply')}>
          <LinkedText text={request.reply} />
        </InsetPanel>
      )}
      {status === 'open' && (
        <Row gap="sm" wraps justify="flex-end" style={styles.actions}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, actions: { marginTop: 'auto' } });
