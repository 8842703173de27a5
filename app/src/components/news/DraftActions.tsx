import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewsEditor } from '../../hooks/useNewsEditor';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';

interface DraftActionsProps {
  editor: NewsEditor;
  onSubmit(): void;
}

export function DraftActions({ editor, onSubmit }: DraftActionsProps): ReactNode {
  const { t } = useTranslation();
  const { form, draft, isNewPost, hasChanges } = editor;
  const hasLocalImage = draft.image !== null && typeof draft.image !== 'string';

  return (
    <Column gap="sm">
      {isNewPost && (
        <Checkbox
          label={t('news.editor.notify')}
          isChecked={draft.notify}
          onChange={(notify) => form.setValue('notify', notify)}
        />
      )}
      {form.isSubmitting && hasLocalImage && (
        <ProgressBar value={editor.uploadProgress} label={t('news.editor.uploading')} />
      )}
      <Banner tone="danger" text={form.errorMessage} />
      <Button
        label={t(isNewPost ? 'news.editor.publish' : 'common.save')}
        isBusy={form.isSubmitting}
        disabled={!isNewPost && !hasChanges}
        onPress={onSubmit}
      />
      {hasChanges && (
        <ConfirmButton
          variant="plain"
          label={t('news.discard.label')}
          disabled={form.isSubmitting}
          confirmation={{
            title: t('news.discard.title'),
            message: t('news.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
          }}
          onConfirm={editor.discardChanges}
        />
      )}
    </Column>
  );
}
