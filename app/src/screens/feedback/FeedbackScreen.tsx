import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FeedbackForm } from '../../components/feedback/FeedbackForm';
import { FeedbackResults } from '../../components/feedback/FeedbackResults';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Toolbar } from '../../components/ui/Toolbar';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import { useFeedbackForm } from '../../hooks/useFeedbackForm';
import type { ScreenProps } from '../../services/navigation';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';

const VIEWS = ['form', 'results'] as const;

/** Employees get the form. Managers get the results, and can switch to the form. */
export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const zonesQuery = useZones(building.id);
  const form = useFeedbackForm();
  const comment = useWatch({ control: form.control, name: 'comment' });
  const isManager = building.role === 'manager';
  const view = isManager && route.params?.view !== 'form' ? 'results' : 'form';

  const viewSwitch = isManager && (
    <Toolbar>
      <SegmentedControl
        label={t('feedback.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`feedback.views.${value}`) }))}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
    </Toolbar>
  );

  return (
    <>
      {view === 'results' ? (
        <FeedbackResults title={t('feedback.title')} parent="More" controls={viewSwitch} />
      ) : (
        <Screen
          isNarrow
          title={t('feedback.title')}
          subtitle={t('feedback.form.subtitle')}
          parent="More"
          offlineMessage={t('feedback.offline')}
        >
          {viewSwitch}
          <QueryContent query={zonesQuery}>
            {(zones) => <FeedbackForm form={form} zones={zones} />}
          </QueryContent>
        </Screen>
      )}
      <UnsavedChangesGuard isEnabled={Boolean(comment)} />
    </>
  );
}
