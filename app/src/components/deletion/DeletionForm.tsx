import {
  ERASURE_DELAY_DAYS,
  type DeletionPreview,
  type Successor,
} from '@lintel/core/contract/deletion';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { downloadPersonalData, requestDeletion } from '../../services/deletion';
import { spacing } from '../../theme/metrics';
import { formatDeviceDate } from '../../utils/format-device-time';
import { ConfirmButton } from '../layout/ConfirmButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';
import { SplitColumns } from '../ui/SplitColumns';
import { Text } from '../ui/Text';
import { DeletionSummary } from './DeletionSummary';
import { SuccessorSection, type Promotion } from './SuccessorSection';

interface DeletionFormProps {
  email: string;
  preview: DeletionPreview;
}

export function DeletionForm({ email, preview }: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const [eraseMessages, setEraseMessages] = useState(false);
  const [chosenSuccessors, setChosenSuccessors] = useState<Record<string, Successor>>({});

  const promotions = preview.successions.flatMap<Promotion>(({ successor, ...building }) =>
    successor ? { ...building, successor: chosenSuccessors[building.buildingId] ?? successor } : [],
  );
  const download = useAction(downloadPersonalData);

  function submitRequest(): Promise<void> {
    const successors = promotions.map(({ buildingId, successor }) => ({
      buildingId,
      userId: successor.userId,
    }));
    return requestDeletion({ eraseMessages, successors });
  }

  return (
    <SplitColumns>
      <>
        <DeletionSummary preview={preview} eraseMessages={eraseMessages} />
        {preview.counts.messages !== undefined && (
          <Card style={styles.option}>
            <Checkbox
              label={t('deletion.eraseMessages')}
              isChecked={eraseMessages}
              onChange={setEraseMessages}
            />
          </Card>
        )}
      </>
      <>
        <SuccessorSection
          promotions={promotions}
          onChange={(buildingId, successor) =>
            setChosenSuccessors({ ...chosenSuccessors, [buildingId]: successor })
          }
        />
        <Section title={t('deletion.sections.actions')}>
          <Card>
            <Text color="secondary">
              {t('deletion.gracePeriod', { dayCount: ERASURE_DELAY_DAYS })}
            </Text>
            <Button
              variant="outline"
              icon="download-outline"
              label={t('deletion.download.first')}
              isBusy={download.isPending}
              onPress={download.run}
            />
            <ConfirmButton
              variant="danger"
              label={t('deletion.title')}
              // The request wipes the device, which would discard a download in progress.
              disabled={download.isPending}
              confirmation={{
                title: t('deletion.confirm.title'),
                message: t('deletion.confirm.message', {
                  email,
                  date: formatDeviceDate(new Date(preview.eraseAt), 'longDate'),
                }),
                confirmLabel: t('deletion.confirm.submit'),
              }}
              onConfirm={submitRequest}
            />
          </Card>
        </Section>
      </>
    </SplitColumns>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.xxs } });
