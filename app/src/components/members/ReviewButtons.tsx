import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface ReviewButtonsProps {
  /** Whom the buttons apply to, for screen readers. */
  name: string;
  approveRef?: Ref<View>;
  onApprove(): void;
  onReject(): void;
}

export function ReviewButtons({
  name,
  approveRef,
  onApprove,
  onReject,
}: ReviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.buttons}>
      <Button
        variant="dangerOutline"
        isSmall
        label={t('members.reject.label')}
        accessibilityLabel={t('members.reject.named', { name })}
        onPress={onReject}
      />
      <Button
        ref={approveRef}
        variant="soft"
        isSmall
        label={t('members.approve.label')}
        accessibilityLabel={t('members.approve.named', { name })}
        onPress={onApprove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { marginLeft: 'auto' } });
