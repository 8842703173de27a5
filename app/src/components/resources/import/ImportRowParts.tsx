import type { ImportRow } from '@lintel/core/contract/resource-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme/colors';
import { formatImportRowDetails, listRowNotes } from '../../../utils/import-text';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ItemSummary } from '../../ui/ItemSummary';
import { Pill } from '../../ui/Pill';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ResourceIcon } from '../ResourceIcon';

/** From the rows that need the most attention to those that need none. */
export const ACTIONS_BY_PRIORITY = ['invalid', 'update', 'create', 'unchanged'] as const;

export const ACTION_TONES: Record<ImportRow['action'], Tone> = {
  invalid: 'danger',
  update: 'info',
  create: 'success',
  unchanged: 'neutral',
};

interface RowProps {
  row: ImportRow;
}

export function ImportRowSummary({
  row,
  trailing,
}: RowProps & { trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemSummary
      leading={
        row.type ? (
          <ResourceIcon type={row.type} isMuted={row.active === false} />
        ) : (
          <IconTile icon="help-outline" tone="neutral" />
        )
      }
      title={row.name ?? t('resourceImport.unnamed')}
      detail={formatImportRowDetails(row)}
      trailing={trailing}
    />
  );
}

export function ImportRowNotes({ row }: RowProps): ReactNode {
  const notes = listRowNotes(row);
  if (notes.length === 0) return null;
  return (
    <Text variant="detail" color={row.action === 'invalid' ? 'danger' : 'secondary'}>
      {notes.join('\n')}
    </Text>
  );
}

export function ImportActionPill({ row: { action } }: RowProps): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={ACTION_TONES[action]} label={t(`resourceImport.actions.${action}`)} />;
}

export function ImportRowCard({ row }: RowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ImportRowSummary
        row={row}
        trailing={
          <Column gap="xxs" align="center">
            <ImportActionPill row={row} />
            <Text variant="caption">{t('resourceImport.lineNumber', { line: row.line })}</Text>
          </Column>
        }
      />
      <ImportRowNotes row={row} />
    </Card>
  );
}
