import type { BuildingDocument } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import type { DocumentView } from '../../hooks/useDocumentList';
import { isPdf } from '../../utils/document-text';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

export const VIEW_ICONS: Record<DocumentView, IconTileProps> = {
  plans: { icon: 'map-outline', tone: 'info' },
  safety: { icon: 'medkit-outline', tone: 'danger' },
  manuals: { icon: 'book-outline', tone: subjectIcons.documents.tone },
  saved: { icon: 'download-outline', tone: 'success' },
};

/** Shows the file's type, in the color of its folder. */
export function DocumentIcon({
  document,
}: {
  document: Pick<BuildingDocument, 'folder' | 'mimeType'>;
}): ReactNode {
  return (
    <IconTile
      icon={isPdf(document) ? 'document-text-outline' : 'image-outline'}
      tone={VIEW_ICONS[document.folder].tone}
    />
  );
}
