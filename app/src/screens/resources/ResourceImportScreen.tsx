import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ImportGuide } from '../../components/resources/import/ImportGuide';
import { ImportPreview } from '../../components/resources/import/ImportPreview';
import { pickCsvFile, type CsvFile } from '../../services/resource-import';

export function ResourceImportScreen(): ReactNode {
  const [file, setFile] = useState<CsvFile>();
  const { mutate: chooseFile, error } = useMutation({
    mutationFn: pickCsvFile,
    onSuccess: (pickedFile) => setFile((currentFile) => pickedFile ?? currentFile),
    onError: () => setFile(undefined),
  });

  if (!file) return <ImportGuide fileError={error} onChooseFile={chooseFile} />;
  return <ImportPreview key={file.id} file={file} onChooseFile={chooseFile} />;
}
