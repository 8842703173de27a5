import { MAX_NEWS_BODY_LENGTH } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NewsEditor } from '../../hooks/useNewsEditor';
import { PhotoField } from '../media/PhotoField';
import { FormTextField } from '../ui/FormTextField';

export function DraftFields({ editor: { form, draft } }: { editor: NewsEditor }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('news.editor.title')}
        enterKeyHint="next"
        // Enter must not publish a half-written post to the whole building.
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        form={form}
        name="body"
        multiline
        minLineCount={9}
        label={t('news.editor.body')}
        hint={t('news.editor.bodyHint', { length: draft.body.length, limit: MAX_NEWS_BODY_LENGTH })}
      />
      <PhotoField
        label={t('news.editor.image')}
        photos={draft.image ? [draft.image] : []}
        maxCount={1}
        onChange={([image = null]) => form.setValue('image', image)}
      />
    </>
  );
}
