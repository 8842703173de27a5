import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { defineStyles } from '../../theme/define-styles';
import { spacing } from '../../theme/metrics';
import { Row } from '../ui/Stack';
import { TextLink } from '../ui/TextLink';

/** The footer of the sign-in card. */
export function PrivacyLinks(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xxl" justify="center" wraps style={styles.footer}>
      <TextLink tone="neutral" label={t('privacy.title')} onPress={() => navigateTo('Privacy')} />
      <TextLink
        tone="neutral"
        label={t('deletion.publicPage.link')}
        onPress={() => navigateTo('RequestDeletion')}
      />
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  footer: { paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.hairline },
}));
