import type { PostScope } from '@lintel/core/contract/news';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { goBack, navigateTo } from '../../services/navigation';
import { discardDraft } from '../../services/news/drafts';
import { deleteNewsPost } from '../../services/news/posts';
import { showToast } from '../../stores/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

export function PostActions({ scope }: { scope: PostScope }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deleteNewsPost(scope);
    discardDraft(scope);
    showToast(t('news.delete.done'));
    goBack('NewsList');
  });

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('news.edit')}
        onPress={() => navigateTo('NewsEditor', { postId: scope.postId })}
      />
      <IconButton
        icon="trash-outline"
        label={t('news.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('news.delete.title')}
          message={t('news.delete.message')}
          confirmLabel={t('news.delete.label')}
          isBusy={deletion.isPending}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
