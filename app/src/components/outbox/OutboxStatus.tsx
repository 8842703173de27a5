import type { ErrorCode } from '@lintel/core/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryOutboxItem, useUploadProgress, type OutboxItem } from '../../services/outbox/queue';
import { describeRefusal } from '../../services/outbox/worker';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DiscardItemButton } from './DiscardItemButton';

/** Faults of a file itself, which a retry would send unchanged. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['unsupported_type', 'too_large', 'image_too_small'];

interface OutboxStatusProps {
  item: OutboxItem;
  align?: 'flex-start' | 'flex-end';
}

/** "Sending…" with the upload's progress, or the reason for a refusal with Retry and Discard. */
export function OutboxStatus({ item, align = 'flex-start' }: OutboxStatusProps): ReactNode {
  const { t } = useTranslation();
  const progress = useUploadProgress(item.id);

  if (!item.refusal) {
    return (
      <Text variant="caption" style={styles.progress}>
        {progress === undefined
          ? t('outbox.sending')
          : t('outbox.uploading', { percent: Math.round(100 * progress) })}
      </Text>
    );
  }
  return (
    <Column gap="xs" align={align}>
      <Text variant="detail" color="danger">
        {describeRefusal(item, item.refusal)}
      </Text>
      <Row gap="sm">
        <DiscardItemButton itemId={item.id} />
        {!PERMANENT_ERROR_CODES.includes(item.refusal.code) && (
          <Button
            isSmall
            variant="soft"
            label={t('common.retry')}
            onPress={() => retryOutboxItem(item.id)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { fontVariant: ['tabular-nums'] } });
