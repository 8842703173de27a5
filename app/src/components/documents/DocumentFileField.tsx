import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { DocumentForm } from '../../hooks/useDocumentForm';
import { pickFile } from '../../services/file-picker';
import { useBuilding } from '../../stores/building';
import {
  DOCUMENT_MIME_TYPES,
  formatFileDetails,
  getDocumentFileName,
  suggestTitle,
} from '../../utils/document-text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconTile } from '../ui/IconTile';
import { ItemSummary } from '../ui/ItemSummary';
import { Column } from '../ui/Stack';
import { DocumentIcon } from './DocumentIcon';

interface DocumentFileFieldProps {
  form: DocumentForm;
  /** Its file is shown until another one is picked. */
  document?: BuildingDocument;
}

export function DocumentFileField({ form, document }: DocumentFileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const folder = useWatch({ control: form.control, name: 'folder' });
  const [rejectionMessage, setRejectionMessage] = useState<string>();
  const { value: pickedFile, onChange } = field;
  const shownFile =
    pickedFile ?? (document && { ...document, name: getDocumentFileName(document) });

  const pick = useAction(async () => {
    const result = await pickFile(buildingId, DOCUMENT_MIME_TYPES);
    if (!result) return;
    if ('rejection' in result) {
      setRejectionMessage(
        t(`documents.form.rejections.${result.rejection}`, { name: result.name }),
      );
      return;
    }
    setRejectionMessage(undefined);
    const title = form.getValues('title');
    const isSuggestedTitle = !document && pickedFile && title === suggestTitle(pickedFile.name);
    if (title === '' || isSuggestedTitle) {
      form.setValue('title', suggestTitle(result.file.name), { shouldValidate: true });
    }
    onChange(result.file);
  });

  return (
    <Column gap="xs">
      {shownFile ? (
        <Card>
          <ItemSummary
            leading={<DocumentIcon document={{ folder, mimeType: shownFile.mimeType }} />}
            title={shownFile.name}
            detail={formatFileDetails(shownFile)}
            trailing={
              <Button
                isSmall
                variant="soft"
                label={t('documents.form.replace')}
                accessibilityLabel={t('documents.form.replaceFile')}
                disabled={form.isSubmitting}
                onPress={pick.run}
              />
            }
          />
        </Card>
      ) : (
        <Card onPress={pick.run}>
          <ItemSummary
            leading={<IconTile icon="cloud-upload-outline" />}
            title={t('documents.form.chooseFile')}
            titleColor="accent"
            detail={t('documents.form.limits')}
          />
        </Card>
      )}
      <FieldMessage error={rejectionMessage ?? fieldState.error?.message} />
    </Column>
  );
}
