import type { NewsPost } from '@lintel/core/contract/news';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryPlaceholder } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { DraftActions } from '../../components/news/DraftActions';
import { DraftFields } from '../../components/news/DraftFields';
import { MissingPost } from '../../components/news/MissingPost';
import { NewsArticle } from '../../components/news/NewsArticle';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { Column } from '../../components/ui/Stack';
import { useNewsEditor } from '../../hooks/useNewsEditor';
import { useNow } from '../../hooks/useNow';
import { useTimestamp } from '../../hooks/useTimestamp';
import { replaceScreen, type ScreenProps } from '../../services/navigation';
import type { NewsDraft } from '../../services/news/drafts';
import { useNewsPost } from '../../services/news/posts';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { useLayout } from '../../theme/useLayout';
import { joinDetails } from '../../utils/text';

const VIEWS = ['write', 'preview'] as const;

function DraftPreview({ draft, post }: { draft: NewsDraft; post?: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const now = useNow();
  const timestamp = useTimestamp(post?.publishedAt ?? now.toISOString());
  return (
    <NewsArticle
      title={draft.title.trim() || t('news.editor.untitled')}
      byline={joinDetails(timestamp, post?.authorName ?? displayName)}
      body={draft.body.trim() || t('news.editor.emptyBody')}
      image={draft.image}
    />
  );
}

function PostEditor({ post }: { post?: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const editor = useNewsEditor(post, ({ id }) => {
    showToast(t(post ? 'news.editor.saved' : 'news.editor.published'));
    // The manager can have left during a slow upload.
    if (navigation.isFocused()) replaceScreen('NewsPost', { postId: id });
  });
  const preview = <DraftPreview draft={editor.draft} post={post} />;
  const hidesFields = isCompact && view === 'preview';

  async function submitDraft(): Promise<void> {
    if (hidesFields && !(await editor.form.trigger())) setView('write');
    editor.form.submit();
  }

  return (
    <Screen
      title={t(post ? 'news.edit' : 'news.write')}
      subtitle={editor.hasChanges ? t('news.editor.draftSaved') : building.name}
      parent="NewsList"
      offlineMessage={t('news.editor.offline')}
    >
      {isCompact && (
        <SegmentedControl
          label={t('news.editor.view')}
          options={VIEWS.map((value) => ({ value, label: t(`news.editor.${value}`) }))}
          value={view}
          onChange={(nextView) => setView(nextView)}
        />
      )}
      <SplitColumns>
        <Column>
          <Column style={hidesFields && styles.hidden}>
            <DraftFields editor={editor} />
          </Column>
          {hidesFields && preview}
          <DraftActions editor={editor} onSubmit={submitDraft} />
        </Column>
        {!isCompact && <Section title={t('news.editor.preview')}>{preview}</Section>}
      </SplitColumns>
    </Screen>
  );
}

function PublishedPostEditor({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useNewsPost({ buildingId: useBuilding().id, postId });
  if (query.data) return <PostEditor key={postId} post={query.data} />;
  return (
    <Screen title={t('news.edit')} parent="NewsList">
      {query.data === null ? <MissingPost /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}

export function NewsEditorScreen({ route }: ScreenProps<'NewsEditor'>): ReactNode {
  const postId = route.params?.postId;
  return postId ? <PublishedPostEditor postId={postId} /> : <PostEditor />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
