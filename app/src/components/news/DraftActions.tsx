import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewsEditor } from '../../hooks/useNewsEditor';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';

interface DraftActionsProps {
  editor: NewsEditor;
  onSubmit(): void;
}

export function DraftActions({ editor, onSubmit }: DraftActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { form, draft, isNewPost, hasChanges } = editor;
  const hasLocalImage = draft.image !== null && typeof draft.image !== 'string';

  function discardChanges(): void {
    editor.discardChanges();
    setIsConfirming(false);
  }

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
        <Button
          variant="plain"
          label={t('news.discard.label')}
          disabled={form.isSubmitting}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('news.discard.title')}
          message={t('news.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={discardChanges}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
