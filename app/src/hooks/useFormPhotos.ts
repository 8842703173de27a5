import { useEffect, useRef, useState } from 'react';
import { deleteLocalFile, type LocalFile } from '../services/files';
import { reportUnexpectedError } from '../utils/errors';

interface FormPhotos {
  photos: LocalFile[];
  setPhotos(photos: LocalFile[]): void;
  /** Returns the photos. The caller then owns their files. */
  takePhotos(): LocalFile[];
}

/** The photos picked in a form. Their files are deleted when it unmounts, unless they were taken. */
export function useFormPhotos(): FormPhotos {
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const ownedPhotos = useRef(photos);

  useEffect(
    () => () => {
      for (const photo of ownedPhotos.current) deleteLocalFile(photo).catch(reportUnexpectedError);
    },
    [],
  );

  return {
    photos,
    setPhotos: (nextPhotos) => {
      ownedPhotos.current = nextPhotos;
      setPhotos(nextPhotos);
    },
    takePhotos: () => {
      ownedPhotos.current = [];
      return photos;
    },
  };
}
