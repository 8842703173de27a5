import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { deleteLocalFile, type LocalFile } from '../services/files';
import { uploadFile } from '../services/media';

interface PhotoUpload {
  /** The photo that is being uploaded, or whose upload failed. */
  photo: LocalFile | null;
  /** From 0 to 1. */
  progress: number;
  isUploading: boolean;
  error: Error | null;
  /** Also repeats a failed upload. */
  start(photo: LocalFile): void;
}

/** Uploads one photo now, passes its URL to `attach`, and deletes the local file after use. */
export function usePhotoUpload(attach: (url: string) => Promise<void>): PhotoUpload {
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState(0);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (file: LocalFile) => {
      setPhoto(file);
      setProgress(0);
      const { url } = await uploadFile(file, 'photo', { onProgress: setProgress });
      await attach(url);
      setPhoto(null);
      await deleteLocalFile(file);
    },
  });

  // A photo whose upload failed is deleted when it is replaced or its screen closes.
  useEffect(() => {
    if (photo) return () => void deleteLocalFile(photo);
    return undefined;
  }, [photo]);

  return { photo, progress, isUploading: isPending, error, start: mutate };
}
