import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { updateProfile } from '../../services/accounts';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { subjectTones } from '../../theme/colors';
import { useLayout } from '../../theme/useLayout';
import { describeError } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ProfilePhotoButton } from './ProfilePhotoButton';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const user = useUser();
  const building = useBuilding();
  const [isEditing, setIsEditing] = useState(false);
  const { photo, ...upload } = usePhotoUpload(async (photoUrl) => {
    await updateProfile({ photoUrl });
    showToast(t('profile.photo.saved'));
  });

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
        <ProfilePhotoButton
          pendingPhoto={photo}
          disabled={upload.isUploading}
          onPick={upload.start}
        />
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
            {user.plate !== null && <Pill tone={subjectTones.parking} label={user.plate} />}
          </Row>
        </Column>
        {!isCompact && editButton}
      </Row>
      {upload.isUploading && <ProgressBar value={upload.progress} label={t('media.uploading')} />}
      {photo && upload.error && (
        <Banner
          tone="danger"
          text={t('profile.photo.failed', { reason: describeError(upload.error) })}
          action={{ label: t('common.retry'), onPress: () => upload.start(photo) }}
        />
      )}
      {isCompact && editButton}
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
