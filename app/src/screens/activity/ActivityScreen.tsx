import {
  activitySubjectSchema,
  SUBJECT_BY_ACTION,
  type ActivityEntry,
  type ActivitySubject,
} from '@lintel/core/contract/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconTile, type IconTileProps } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Stack';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { useActivity } from '../../services/activity';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { formatActivityDetail, formatActivityTitle } from '../../utils/activity-text';
import { formatTimestamp } from '../../utils/format-timestamp';
import { joinDetails } from '../../utils/text';

const SUBJECT_ICONS: Record<ActivitySubject, IconTileProps> = {
  bookings: subjectIcons.bookings,
  members: subjectIcons.members,
  resources: subjectIcons.resources,
};

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const now = useNow();
  const subject = activitySubjectSchema.safeParse(route.params?.subject).data;
  const query = useActivity(buildingId, subject);

  function formatEntryTime({ createdAt }: ActivityEntry): string {
    return formatTimestamp(new Date(createdAt), now, timezone);
  }

  function renderChange(entry: ActivityEntry, footnote?: string): ReactNode {
    const detail = formatActivityDetail(entry, now, timezone);
    return (
      <Row accessible>
        <IconTile {...SUBJECT_ICONS[SUBJECT_BY_ACTION[entry.action]]} />
        <Column gap="xxs" fills>
          <Text variant="strong">{formatActivityTitle(entry)}</Text>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
          {footnote !== undefined && <Text variant="caption">{footnote}</Text>}
        </Column>
      </Row>
    );
  }

  return (
    <ListScreen
      title={t('activity.title')}
      subtitle={t('activity.subtitle')}
      parent="Admin"
      controls={
        <ChipGroup
          label={t('activity.filter')}
          options={[
            { value: null, label: t('activity.all') },
            ...activitySubjectSchema.options.map((value) => ({
              value,
              label: t(`activity.subjects.${value}`),
            })),
          ]}
          value={subject ?? null}
          onChange={(value) => navigation.setParams({ subject: value ?? undefined })}
        />
      }
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderCard={(entry) => (
        <Card>{renderChange(entry, joinDetails(entry.actorName, formatEntryTime(entry)))}</Card>
      )}
      tableColumns={[
        {
          title: t('activity.columns.change'),
          weight: 4,
          renderCell: (entry) => renderChange(entry),
        },
        {
          title: t('activity.columns.manager'),
          weight: 1.2,
          renderCell: ({ actorName }) => <Text numberOfLines={2}>{actorName}</Text>,
        },
        {
          title: t('activity.columns.time'),
          weight: 1.2,
          alignsEnd: true,
          renderCell: (entry) => <Text color="secondary">{formatEntryTime(entry)}</Text>,
        },
      ]}
      emptyState={
        <EmptyState
          {...subjectIcons.activity}
          title={t('activity.empty.title')}
          message={t('activity.empty.message')}
        />
      }
    />
  );
}
