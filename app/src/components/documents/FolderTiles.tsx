import { DOCUMENT_FOLDERS } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentView } from '../../hooks/useDocumentList';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileGrid } from '../ui/ActionTileGrid';
import { VIEW_ICONS } from './DocumentIcon';

const VIEWS: DocumentView[] = [...DOCUMENT_FOLDERS, 'saved'];

/** A route parameter comes from the URL, so it can be any text. */
export function parseViewParameter(parameter: string | undefined): DocumentView | undefined {
  return VIEWS.find((view) => view === parameter);
}

interface FolderTilesProps {
  /** Undefined stands for all documents. */
  value: DocumentView | undefined;
  onChange(view: DocumentView | undefined): void;
}

export function FolderTiles({ value, onChange }: FolderTilesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionTileGrid>
      {VIEWS.map((view) => (
        <ActionTile
          key={view}
          {...VIEW_ICONS[view]}
          label={t(`documents.views.${view}`)}
          isHighlighted={view === value}
          onPress={() => onChange(view === value ? undefined : view)}
        />
      ))}
    </ActionTileGrid>
  );
}
