import { ApiError } from '@lintel/core/contract/errors';
import type { ImportRow } from '@lintel/core/contract/resource-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportPreview, type CsvFile } from '../../../services/resource-import';
import { useBuilding } from '../../../stores/building';
import { ListScreen, type ListColumn } from '../../layout/ListScreen';
import { Text } from '../../ui/Text';
import { ImportGuide } from './ImportGuide';
import {
  ACTIONS_BY_PRIORITY,
  ImportActionPill,
  ImportRowCard,
  ImportRowNotes,
  ImportRowSummary,
} from './ImportRowParts';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  file: CsvFile;
  onChooseFile(): void;
}

/** The second step of an import: what each row of the file would do. */
export function ImportPreview({ file, onChooseFile }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useImportPreview(building.id, file);
  if (query.error instanceof ApiError) {
    return <ImportGuide fileError={query.error} onChooseFile={onChooseFile} />;
  }

  const rows = query.data?.rows ?? [];
  const tableColumns: ListColumn<ImportRow>[] = [
    {
      title: t('resourceImport.line'),
      weight: 1,
      renderCell: ({ line }) => <Text color="secondary">{line}</Text>,
    },
    {
      title: t('resourceImport.resource'),
      weight: 6,
      renderCell: (row) => <ImportRowSummary row={row} />,
    },
    {
      title: t('resourceImport.notes'),
      weight: 5.5,
      renderCell: (row) => <ImportRowNotes row={row} />,
    },
    {
      title: t('resourceImport.result'),
      weight: 2.5,
      alignsEnd: true,
      renderCell: (row) => <ImportActionPill row={row} />,
    },
  ];

  return (
    <ListScreen
      title={t('resourceImport.title')}
      subtitle={building.name}
      parent="Resources"
      controls={
        query.data && <ImportSummary file={file} preview={query.data} onChooseFile={onChooseFile} />
      }
      query={query}
      items={ACTIONS_BY_PRIORITY.flatMap((action) => rows.filter((row) => row.action === action))}
      getKey={({ line }) => String(line)}
      tableColumns={tableColumns}
      renderCard={(row) => <ImportRowCard row={row} />}
      // `ImportSummary` explains a file without rows.
      emptyState={<></>}
    />
  );
}
