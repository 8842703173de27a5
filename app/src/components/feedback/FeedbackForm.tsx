import { FEEDBACK_TOPICS } from '@lintel/core/contract/feedback';
import type { Zone } from '@lintel/core/contract/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedbackFormState } from '../../hooks/useFeedbackForm';
import { sizes } from '../../theme/metrics';
import { formatLocation } from '../../utils/resource-text';
import { ChipGroup } from '../ui/ChipGroup';
import { ChoiceTiles } from '../ui/ChoiceTiles';
import { FormChoiceField } from '../ui/FormChoiceField';
import { FormTextField } from '../ui/FormTextField';
import { SelectField } from '../ui/SelectField';
import { Column } from '../ui/Stack';
import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { NoZones } from '../zones/NoZones';
import { TOPIC_ICONS } from './feedback-appearance';

const RATING_NAMES = ['bad', 'poor', 'okay', 'good', 'great'] as const;
const MAX_ZONE_CHIP_COUNT = 6;
const MIN_TOPIC_TILE_WIDTH = 90;

interface FeedbackFormProps {
  form: FeedbackFormState;
  zones: Zone[];
}

export function FeedbackForm({ form, zones }: FeedbackFormProps): ReactNode {
  const { t } = useTranslation();
  const zoneOptions = zones
    .filter((zone) => zone.active)
    .map((zone) => ({ value: zone.id, label: formatLocation(zone) }));
  const showsZoneChips = zoneOptions.length <= MAX_ZONE_CHIP_COUNT;

  if (zoneOptions.length === 0) return <NoZones />;
  return (
    <Column>
      <FormChoiceField
        form={form}
        name="zoneId"
        label={t('feedback.form.zone')}
        hidesLabel={!showsZoneChips}
        requiredMessage={t('feedback.form.zoneRequired')}
      >
        {(control) =>
          showsZoneChips ? (
            <ChipGroup {...control} options={zoneOptions} />
          ) : (
            <SelectField
              {...control}
              showsChevron
              placeholder={t('feedback.form.chooseZone')}
              options={zoneOptions}
            />
          )
        }
      </FormChoiceField>
      <FormChoiceField
        form={form}
        name="topic"
        label={t('feedback.form.topic')}
        requiredMessage={t('feedback.form.topicRequired')}
      >
        {(control) => (
          <ChoiceTiles
            {...control}
            minTileWidth={MIN_TOPIC_TILE_WIDTH}
            options={FEEDBACK_TOPICS.map((value) => ({
              value,
              label: t(`feedback.topics.${value}`),
              icon: TOPIC_ICONS[value],
            }))}
          />
        )}
      </FormChoiceField>
      <FormChoiceField
        form={form}
        name="rating"
        label={t('feedback.form.rating')}
        requiredMessage={t('feedback.form.ratingRequired')}
      >
        {(control) => (
          <ChoiceTiles
            {...control}
            minTileWidth={sizes.touchTarget}
            options={RATING_NAMES.map((name, index) => ({
              value: index + 1,
              label: t(`feedback.ratings.${name}`),
            }))}
          />
        )}
      </FormChoiceField>
      <FormTextField
        multiline
        form={form}
        name="comment"
        label={t('feedback.form.comment')}
        placeholder={t('feedback.form.commentExample')}
      />
      <SubmitButton form={form} label={t('feedback.form.send')} />
      <Text variant="detail" isCentered>
        {t('feedback.form.limit')}
      </Text>
    </Column>
  );
}
