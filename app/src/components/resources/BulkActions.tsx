import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateTo } from '../../services/navigation';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface BulkActionsProps {
  onAddSeveral(): void;
  onExport(): void;
}

export function BulkActions({ onAddSeveral, onExport }: BulkActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const openImport = (): void => navigateTo('ResourceImport');
  const actions = [
    { label: t('numberedRun.label'), icon: 'copy-outline', onPress: onAddSeveral },
    { label: t('resourceImport.label'), icon: 'cloud-upload-outline', onPress: openImport },
    { label: t('csvExport.label'), icon: 'download-outline', onPress: onExport },
  ] as const;

  return (
    <Row gap="sm" wraps>
      {actions.map(({ icon, ...action }) => (
        <View key={icon} style={styles.action}>
          <Button variant="outline" isSmall icon={isCompact ? undefined : icon} {...action} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
