import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteLocalFile } from '../../services/files';
import type { ImageSource } from '../../services/media';
import type { LocalPhoto } from '../../services/photo-resizing';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoPickerSheet } from './PhotoPickerSheet';
import { PhotoTiles } from './PhotoTiles';

interface PhotoFieldProps<Source extends ImageSource> {
  label: string;
  photos: Source[];
  maxCount: number;
  onChange(photos: (Source | LocalPhoto)[]): void;
}

/** A form's photos. The form uploads or queues the picked ones, or deletes them if it is discarded. */
export function PhotoField<Source extends ImageSource>({
  label,
  photos,
  maxCount,
  onChange,
}: PhotoFieldProps<Source>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const building = useBuilding();
  const [isPicking, setIsPicking] = useState(false);

  function removePhoto(removedPhoto: ImageSource): void {
    onChange(photos.filter((photo) => photo !== removedPhoto));
    if (typeof removedPhoto !== 'string') void deleteLocalFile(removedPhoto);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <PhotoTiles sources={photos} onRemove={removePhoto}>
        {photos.length < maxCount && (
          <Touchable style={styles.addButton} onPress={() => setIsPicking(true)}>
            <Icon name="camera-outline" color="accent" />
            <Text variant="captionStrong" color="accent" isCentered>
              {t('media.addPhoto')}
            </Text>
          </Touchable>
        )}
      </PhotoTiles>
      {isPicking && (
        <PhotoPickerSheet
          buildingId={building.id}
          maxCount={maxCount - photos.length}
          onPick={(pickedPhotos) => onChange([...photos, ...pickedPhotos])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  addButton: {
    width: sizes.photoTile,
    height: sizes.photoTile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
  },
}));
