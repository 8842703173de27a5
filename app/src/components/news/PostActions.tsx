import type { PostScope } from '@lintel/core/contract/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, navigateTo } from '../../services/navigation';
import { discardNewsDraft } from '../../services/news/drafts';
import { deleteNewsPost } from '../../services/news/posts';
import { showToast } from '../../stores/toast';
import { ConfirmIconButton } from '../layout/ConfirmButton';
import { IconButton } from '../ui/IconButton';

export function PostActions({ scope }: { scope: PostScope }): ReactNode {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    await deleteNewsPost(scope);
    discardNewsDraft(scope);
    showToast(t('news.delete.done'));
    goBack('NewsList');
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('news.edit')}
        onPress={() => navigateTo('NewsEditor', { postId: scope.postId })}
      />
      <ConfirmIconButton
        icon="trash-outline"
        label={t('news.delete.label')}
        confirmation={{
          title: t('news.delete.title'),
          message: t('news.delete.message'),
          confirmLabel: t('news.delete.label'),
        }}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
