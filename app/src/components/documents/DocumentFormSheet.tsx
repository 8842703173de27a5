import { DOCUMENT_FOLDERS } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDocumentForm, type DocumentFormOptions } from '../../hooks/useDocumentForm';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DeleteDocumentButton } from './DeleteDocumentButton';
import { DocumentFileField } from './DocumentFileField';

export function DocumentFormSheet(options: DocumentFormOptions): ReactNode {
  const { t } = useTranslation();
  const { document, onClose } = options;
  const form = useDocumentForm(options);

  return (
    <FormSheet
      title={t(document ? 'documents.form.editTitle' : 'documents.form.uploadTitle')}
      form={form}
      submitLabel={t(document ? 'common.save' : 'documents.form.upload')}
      secondaryButton={document && <DeleteDocumentButton document={document} onDeleted={onClose} />}
      onClose={onClose}
    >
      <DocumentFileField form={form} document={document} />
      <FormTextField form={form} name="title" label={t('documents.fields.title')} />
      <Controller
        control={form.control}
        name="folder"
        render={({ field }) => (
          <SegmentedControl
            label={t('documents.fields.folder')}
            options={DOCUMENT_FOLDERS.map((value) => ({
              value,
              label: t(`documents.views.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
