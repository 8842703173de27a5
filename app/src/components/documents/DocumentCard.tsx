import type { BuildingDocument } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { navigateTo } from '../../services/navigation';
import { radii, spacing } from '../../theme/metrics';
import { formatFileDetails } from '../../utils/document-text';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DocumentIcon } from './DocumentIcon';
import { DownloadButton } from './DownloadButton';
import { DownloadStatus } from './DownloadStatus';

interface DocumentCardProps {
  document: BuildingDocument;
  /** Given for managers only. */
  onEdit?: () => void;
}

export function DocumentCard({ document, onEdit }: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const { id: documentId, title, folder } = document;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigateTo('Document', { documentId })} style={styles.summary}>
        <Row>
          <DocumentIcon document={document} />
          <Column gap="xs" fills>
            <Column gap="none">
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              <Text variant="detail">
                {joinDetails(t(`documents.views.${folder}`), formatFileDetails(document))}
              </Text>
            </Column>
            <DownloadStatus document={document} />
          </Column>
        </Row>
      </Touchable>
      {onEdit && (
        <IconButton
          isPlain
          icon="create-outline"
          label={t('common.editItem', { name: title })}
          onPress={onEdit}
        />
      )}
      <DownloadButton document={document} isIconOnly />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 0,
    paddingRight: spacing.md,
  },
  summary: { flex: 1, padding: spacing.md, paddingRight: 0, borderRadius: radii.card },
});
