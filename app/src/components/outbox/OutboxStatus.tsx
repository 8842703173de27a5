import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryOutboxItem, useUploadStore, type OutboxItem } from '../../services/outbox/queue';
import { describeRefusal } from '../../services/outbox/worker';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DiscardItemSheet } from './DiscardItemSheet';

interface OutboxStatusProps {
  item: OutboxItem;
  align?: 'flex-start' | 'flex-end';
}

/** "Sending…" with the upload's progress, or the reason for a refusal with Retry and Discard. */
export function OutboxStatus({ item, align = 'flex-start' }: OutboxStatusProps): ReactNode {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const percent = useUploadStore(({ itemId, progress }) =>
    itemId === item.id ? Math.round(100 * progress) : null,
  );

  if (!item.refusal) {
    return (
      <Text variant="caption" style={styles.progress}>
        {percent === null ? t('outbox.sending') : t('outbox.uploading', { percent })}
      </Text>
    );
  }
  return (
    <Column gap="xs" align={align}>
      <Text variant="detail" color="danger">
        {describeRefusal(item.refusal)}
      </Text>
      <Row gap="sm">
        <Button
          isSmall
          variant="outline"
          label={t('outbox.discard.label')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button
          isSmall
          variant="soft"
          label={t('common.retry')}
          onPress={() => retryOutboxItem(item.id)}
        />
      </Row>
      {isDiscarding && <DiscardItemSheet itemId={item.id} onClose={() => setIsDiscarding(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { fontVariant: ['tabular-nums'] } });
