import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedProfilePhoto } from '../../services/accounts';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { useLayout } from '../../theme/useLayout';
import { UploadStatus } from '../outbox/UploadStatus';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { subjectIcons } from '../ui/subject-icons';
import { Text } from '../ui/Text';
import { ProfilePhotoButton } from './ProfilePhotoButton';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const user = useUser();
  const building = useBuilding();
  const [isEditing, setIsEditing] = useState(false);
  const queuedPhoto = useQueuedProfilePhoto();

  const editButton = (
    <Button
      isSmall
      variant="soft"
      icon="create-outline"
      label={t('profile.edit')}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Card>
      <Row gap="lg">
        <ProfilePhotoButton queuedPhoto={queuedPhoto} />
        <Column gap="sm" fills>
          <Column gap="none">
            <Text variant="heading" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="detail" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          <Row gap="xs" wraps>
            <Pill tone="accent" label={t(`members.roles.${building.role}`)} />
            {user.plate !== null && <Pill tone={subjectIcons.parking.tone} label={user.plate} />}
          </Row>
        </Column>
        {!isCompact && editButton}
      </Row>
      {queuedPhoto && <UploadStatus item={queuedPhoto} />}
      {isCompact && editButton}
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
