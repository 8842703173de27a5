import { jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export function mockDocumentPicker({
  name = 'Lift_manual.pdf',
  mimeType = 'application/pdf',
  size = 9,
}) {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const file = new File(Paths.cache, 'picked');
    file.write(size === 0 ? '' : '%PDF-1.7\n');
    return { canceled: false, assets: [{ uri: file.uri, name, mimeType, size, lastModified: 0 }] };
  });
}
