import { RESOURCE_COLUMNS, type ResourceColumn } from '@lintel/core/contract/resource-import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { exportResourceTemplate } from '../../../services/csv-export';
import { useBuilding } from '../../../stores/building';
import { describeColumn, describeFileError } from '../../../utils/import-text';
import { Screen } from '../../layout/Screen';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Pill } from '../../ui/Pill';
import { GroupRow, RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SplitColumns } from '../../ui/SplitColumns';
import { Text } from '../../ui/Text';

const COLUMN_NOTES: Partial<Record<ResourceColumn, 'roomsOnly' | 'optional'>> = {
  capacity: 'roomsOnly',
  equipment: 'optional',
  active: 'optional',
};

interface ImportGuideProps {
  /** Why the last file was refused. */
  fileError: Error | null;
  onChooseFile(): void;
}

/** The first step of an import. */
export function ImportGuide({ fileError, onChooseFile }: ImportGuideProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const downloadTemplate = useAction(() => exportResourceTemplate(building.id));

  return (
    <Screen title={t('resourceImport.title')} subtitle={building.name} parent="Resources">
      {fileError && <Banner tone="danger" text={describeFileError(fileError)} />}
      <SplitColumns>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('resourceImport.intro.title')}
          message={t('resourceImport.intro.message')}
          action={{ label: t('resourceImport.chooseFile'), onPress: onChooseFile }}
          secondaryAction={{
            label: t('resourceImport.downloadTemplate'),
            isBusy: downloadTemplate.isPending,
            onPress: downloadTemplate.run,
          }}
        />
        <Section title={t('resourceImport.columnsTitle')}>
          <RowGroup>
            {RESOURCE_COLUMNS.map((column) => (
              <GroupRow
                key={column}
                title={column}
                detail={describeColumn(column)}
                trailing={
                  COLUMN_NOTES[column] && (
                    <Pill label={t(`resourceImport.${COLUMN_NOTES[column]}`)} />
                  )
                }
              />
            ))}
          </RowGroup>
          <Text variant="detail">{t('resourceImport.matching')}</Text>
        </Section>
      </SplitColumns>
    </Screen>
  );
}
