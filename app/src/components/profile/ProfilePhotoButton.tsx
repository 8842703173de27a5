import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queueProfilePhoto, updateProfile } from '../../services/accounts';
import type { LocalFile } from '../../services/files';
import { removeOutboxItem, type OutboxItem } from '../../services/outbox/queue';
import { useUser } from '../../stores/session';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { ConfirmButton } from '../layout/ConfirmButton';
import { MediaImage } from '../media/MediaImage';
import { PhotoPickerSheet } from '../media/PhotoPickerSheet';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ProfilePhotoButtonProps {
  /** Shown in place of the saved photo until it has been uploaded. */
  queuedPhoto: OutboxItem | undefined;
}

function RemovePhotoButton({ onRemoved }: { onRemoved(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmButton
      variant="dangerOutline"
      icon="trash-outline"
      label={t('profile.photo.remove')}
      confirmation={{
        title: t('profile.photo.removeTitle'),
        message: t('profile.photo.removeMessage'),
        confirmLabel: t('profile.photo.remove'),
      }}
      onConfirm={() => updateProfile({ photoUrl: null }).then(onRemoved)}
    />
  );
}

export function ProfilePhotoButton({ queuedPhoto }: ProfilePhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, photoUrl } = useUser();
  const [isPicking, setIsPicking] = useState(false);
  const source = queuedPhoto?.files[0] ?? photoUrl;

  function replaceQueuedPhoto(photo: LocalFile): void {
    if (queuedPhoto) removeOutboxItem(queuedPhoto.id);
    queueProfilePhoto(photo);
  }

  return (
    <>
      <Touchable
        aria-label={t(photoUrl ? 'profile.photo.change' : 'profile.photo.add')}
        onPress={() => setIsPicking(true)}
      >
        <Avatar name={displayName} size="large">
          {source !== null && (
            <MediaImage source={source} placeholder={null} style={StyleSheet.absoluteFill} />
          )}
        </Avatar>
        <View style={styles.badge}>
          <Icon name="camera" color="onAccent" size={sizes.iconSmall} />
        </View>
      </Touchable>
      {isPicking && (
        <PhotoPickerSheet
          title={t('profile.photo.title')}
          buildingId={null}
          maxCount={1}
          onPick={([photo]) => replaceQueuedPhoto(photo)}
          onClose={() => setIsPicking(false)}
        >
          {photoUrl !== null && !queuedPhoto && (
            <RemovePhotoButton onRemoved={() => setIsPicking(false)} />
          )}
        </PhotoPickerSheet>
      )}
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: sizes.tileSmall,
    height: sizes.tileSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.xxs,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
