import type { ImportResult, ImportRow } from '@lintel/core/contract/resource-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { replaceScreen } from '../../../services/navigation';
import { importResources, type CsvFile } from '../../../services/resource-import';
import { useBuilding } from '../../../stores/building';
import { showToast } from '../../../stores/toast';
import { useLayout } from '../../../theme/useLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ItemSummary } from '../../ui/ItemSummary';
import { Pill } from '../../ui/Pill';
import { Column, Row } from '../../ui/Stack';
import { ACTION_TONES, ACTIONS_BY_PRIORITY } from './ImportRowParts';

function countRows(rows: ImportRow[], ...actions: ImportRow['action'][]): number {
  return rows.filter(({ action }) => actions.includes(action)).length;
}

function ImportNotices({ rows, ignoredColumns }: ImportResult): ReactNode {
  const { t } = useTranslation();
  const invalidCount = countRows(rows, 'invalid');
  const deactivationCount = rows.filter(
    ({ changedColumns, active }) => changedColumns.includes('active') && !active,
  ).length;

  if (rows.length === 0) return <Banner text={t('resourceImport.noRows')} />;
  return (
    <>
      {invalidCount > 0 && (
        <Banner tone="danger" text={t('resourceImport.hasProblems', { count: invalidCount })} />
      )}
      {countRows(rows, 'unchanged') === rows.length && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          text={t('resourceImport.noChanges')}
        />
      )}
      {deactivationCount > 0 && (
        <Banner text={t('resourceImport.deactivationWarning', { count: deactivationCount })} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          text={t('resourceImport.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
    </>
  );
}

interface ImportSummaryProps {
  file: CsvFile;
  preview: ImportResult;
  onChooseFile(): void;
}

export function ImportSummary({ file, preview, onChooseFile }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const ButtonStack = useLayout().isCompact ? Column : Row;
  const changeCount = countRows(preview.rows, 'create', 'update');
  const canImport = changeCount > 0 && countRows(preview.rows, 'invalid') === 0;
  const confirmImport = useAction(async () => {
    await importResources(buildingId, file);
    showToast(t('resourceImport.done', { count: changeCount }));
    const firstChange = preview.rows.find(({ action }) => action !== 'unchanged');
    replaceScreen('Resources', { type: firstChange?.type });
  });

  return (
    <Card>
      <ItemSummary
        leading={<IconTile icon="document-text-outline" />}
        title={file.name}
        detail={t('resourceImport.rowCount', { count: preview.rows.length })}
      />
      <Row gap="xs" wraps>
        {ACTIONS_BY_PRIORITY.map((action) => {
          const count = countRows(preview.rows, action);
          const label = t(`resourceImport.counts.${action}`, { count });
          return count > 0 && <Pill key={action} tone={ACTION_TONES[action]} label={label} />;
        })}
      </Row>
      <ImportNotices {...preview} />
      <ButtonStack gap="sm">
        {canImport && (
          <Button
            label={t('resourceImport.confirm', { count: changeCount })}
            isBusy={confirmImport.isPending}
            onPress={confirmImport.run}
          />
        )}
        <Button
          variant={canImport ? 'outline' : 'primary'}
          label={t('resourceImport.chooseAnother')}
          disabled={confirmImport.isPending}
          onPress={onChooseFile}
        />
      </ButtonStack>
    </Card>
  );
}
