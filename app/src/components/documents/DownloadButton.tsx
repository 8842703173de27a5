import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import {
  removeOfflineCopy,
  saveOfflineCopy,
  useDownloadProgress,
  useOfflineCopy,
  type OfflineCopy,
} from '../../services/documents/offline-copies';
import { reloadViewableFiles } from '../../services/documents/viewing';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

type ButtonState = 'download' | 'update' | 'saved';

const ICON_BY_STATE: Record<ButtonState, IconName> = {
  download: 'download-outline',
  update: 'refresh-outline',
  saved: 'remove-circle-outline',
};

function getButtonState(document: BuildingDocument, copy: OfflineCopy | undefined): ButtonState {
  if (!copy) return 'download';
  return copy.fileUrl === document.fileUrl ? 'saved' : 'update';
}

interface DownloadButtonProps {
  document: BuildingDocument;
  isIconOnly?: boolean;
}

/** Saves, updates or removes the offline copy of `document`. */
export function DownloadButton({ document, isIconOnly }: DownloadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { title } = document;
  const copy = useOfflineCopy(document.id);
  const isDownloading = useDownloadProgress(document.id) !== undefined;
  const [copyToRemove, setCopyToRemove] = useState<OfflineCopy>();

  const download = useAction(async (target: BuildingDocument) => {
    await saveOfflineCopy(target);
    showToast(t('documents.copy.savedToast', { title: target.title }));
  });
  const removal = useAction(async (target: OfflineCopy) => {
    await removeOfflineCopy(target);
    setCopyToRemove(undefined);
    void reloadViewableFiles(target.document.buildingId);
  });

  const state = getButtonState(document, copy);
  const accessibilityLabel = t(`documents.copy.${state}Item`, { title });
  const buttonProps = {
    icon: ICON_BY_STATE[state],
    onPress: () => (state === 'saved' ? setCopyToRemove(copy) : download.run(document)),
  };

  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} label={accessibilityLabel} disabled={isDownloading} />
      ) : (
        <Button
          {...buttonProps}
          isSmall
          variant={state === 'saved' ? 'outline' : 'soft'}
          label={t(`documents.copy.${state}`)}
          accessibilityLabel={accessibilityLabel}
          isBusy={isDownloading}
        />
      )}
      {copyToRemove && (
        <ConfirmSheet
          title={t('documents.copy.remove.title')}
          message={t('documents.copy.remove.message', { title: copyToRemove.document.title })}
          confirmLabel={t('documents.copy.remove.confirm')}
          isBusy={removal.isPending}
          onConfirm={() => removal.run(copyToRemove)}
          onClose={() => setCopyToRemove(undefined)}
        />
      )}
    </>
  );
}
