import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackResults } from '../../components/feedback/FeedbackResults';
import { Button } from '../../components/ui/Button';
import { navigateTo } from '../../services/navigation';

export function FeedbackResultsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeedbackResults
      title={t('feedback.results.title')}
      parent="Admin"
      actions={
        <Button
          isSmall
          variant="outline"
          label={t('zones.title')}
          onPress={() => navigateTo('Zones')}
        />
      }
    />
  );
}
