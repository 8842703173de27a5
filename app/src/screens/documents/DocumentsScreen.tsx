import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { DocumentFormSheet } from '../../components/documents/DocumentFormSheet';
import { VIEW_ICONS } from '../../components/documents/DocumentIcon';
import { FolderTiles, parseViewParameter } from '../../components/documents/FolderTiles';
import { QueuedDocuments } from '../../components/documents/QueuedDocuments';
import { ListScreen } from '../../components/layout/ListScreen';
import { EmptyState, NoSearchResults } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/Section';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Toolbar } from '../../components/ui/Toolbar';
import { useDocumentList, type DocumentView } from '../../hooks/useDocumentList';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

function NoDocuments({ view, onAdd }: { view?: DocumentView; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useBuilding();
  if (view === 'saved') {
    return (
      <EmptyState
        {...VIEW_ICONS.saved}
        title={t('documents.empty.saved.title')}
        message={t('documents.empty.saved.message')}
      />
    );
  }
  return (
    <EmptyState
      {...subjectIcons.documents}
      title={t('documents.empty.title')}
      message={t(`documents.empty.${role}`)}
      action={role === 'manager' && { label: t('common.add'), icon: 'add', onPress: onAdd }}
    />
  );
}

export function DocumentsScreen({ route, navigation }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const cardColumnCount = useCardColumnCount();
  const view = parseViewParameter(route.params?.folder);
  const [search, setSearch] = useState('');
  const [formSheet, setFormSheet] = useState<{ document?: BuildingDocument }>();
  const query = useDocumentList(view, search);
  const isManager = building.role === 'manager';

  function showView(folder: DocumentView | undefined): void {
    navigation.setParams({ folder });
  }

  return (
    <>
      <ListScreen
        title={t('documents.title')}
        subtitle={building.name}
        parent="More"
        offlineMessage={t('documents.offline')}
        mainAction={
          isManager
            ? { label: t('documents.form.upload'), icon: 'add', onPress: () => setFormSheet({}) }
            : undefined
        }
        controls={
          <>
            <FolderTiles value={view} onChange={showView} />
            <QueuedDocuments />
            <Toolbar>
              <SearchField label={t('documents.search')} value={search} onChange={setSearch} />
            </Toolbar>
            <SectionHeader
              title={t(view ? `documents.views.${view}` : 'documents.all')}
              action={view && { label: t('documents.showAll'), onPress: () => showView(undefined) }}
            />
          </>
        }
        query={query}
        items={query.data}
        getKey={(document) => document.id}
        cardColumnCount={cardColumnCount}
        renderCard={(document) => (
          <DocumentCard
            document={document}
            onEdit={isManager ? () => setFormSheet({ document }) : undefined}
          />
        )}
        emptyState={
          search ? <NoSearchResults /> : <NoDocuments view={view} onAdd={() => setFormSheet({})} />
        }
      />
      {formSheet && (
        <DocumentFormSheet
          document={formSheet.document}
          defaultFolder={view === 'saved' ? undefined : view}
          onClose={() => setFormSheet(undefined)}
        />
      )}
    </>
  );
}
