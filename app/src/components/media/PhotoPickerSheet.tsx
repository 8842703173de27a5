import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import {
  pickPhotos,
  requestPhotoAccess,
  storePhotos,
  takeInterruptedPick,
  type PhotoSource,
} from '../../services/photo-picker';
import type { LocalPhoto } from '../../services/photo-resizing';
import { reportUnexpectedError } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';

const SOURCE_OPTIONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoPickerSheetProps extends PropsWithChildren {
  title?: string;
  /** The photos are deleted from the device when this membership ends. */
  buildingId: string | null;
  maxCount: number;
  /** Receives at least one photo, and must delete each with `deleteLocalFile` after use. */
  onPick(photos: [LocalPhoto, ...LocalPhoto[]]): void;
  onClose(): void;
}

/** Stays open under the system's picker, to show a denial or a failure. */
export function PhotoPickerSheet({
  title,
  buildingId,
  maxCount,
  onPick,
  onClose,
  children,
}: PhotoPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [interruptedPick, setInterruptedPick] = useState<ImagePickerAsset[] | null>(null);

  useEffect(() => {
    takeInterruptedPick().then(setInterruptedPick, reportUnexpectedError);
  }, []);

  function acceptPhotos([firstPhoto, ...otherPhotos]: LocalPhoto[]): void {
    if (!firstPhoto) return;
    onPick([firstPhoto, ...otherPhotos]);
    onClose();
  }

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const isGranted = await requestPhotoAccess(source);
    setDeniedSource(isGranted ? null : source);
    if (isGranted) acceptPhotos(await pickPhotos(source, { buildingId, maxCount }));
  }
  const picking = useMutation({ mutationFn: pickFromSource });
  const recovery = useAction((assets: ImagePickerAsset[]) =>
    storePhotos(assets, { buildingId, maxCount }).then(acceptPhotos),
  );

  return (
    <Sheet title={title ?? t('media.picker.title', { count: maxCount })} onClose={onClose}>
      {picking.isError && (
        <Banner tone="danger" text={t(`media.picker.failed.${picking.variables}`)} />
      )}
      {/* A browser always grants access, so this appears only where `openSettings` exists. */}
      {deniedSource && (
        <Column gap="sm">
          <Banner icon="lock-closed-outline" text={t(`media.picker.denied.${deniedSource}`)} />
          <Button
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </Column>
      )}
      <Column gap="sm">
        {interruptedPick && (
          <Button
            label={t('media.picker.useInterrupted', { count: interruptedPick.length })}
            isBusy={recovery.isPending}
            onPress={() => recovery.run(interruptedPick)}
          />
        )}
        {SOURCE_OPTIONS.map(({ source, icon }) => (
          <Button
            key={source}
            variant="soft"
            icon={icon}
            label={t(`media.picker.sources.${source}`)}
            isBusy={picking.isPending && picking.variables === source}
            disabled={picking.isPending && picking.variables !== source}
            onPress={() => picking.mutate(source)}
          />
        ))}
        {children}
      </Column>
    </Sheet>
  );
}
