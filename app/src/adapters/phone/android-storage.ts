import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from '../../ports';

/** In UTF-16 code units, of up to three bytes each. */
const MAX_ROW_LENGTH = 500_000;
/** The row of a value that is in a file. */
const FILE_MARKER = 'lintel:in-file';

function getValueFile(key: string): File {
  return new File(Paths.document, key.replace(/\W/g, '-'));
}

function deleteValueFile(key: string): void {
  const file = getValueFile(key);
  if (file.exists) file.delete();
}

/**
 * On Android, AsyncStorage cannot read a row above 2 MB or hold more than 6 MB. The query cache of
 * a large building can exceed that, so long values go into files.
 */
export const androidStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: async (key) => {
    const row = await AsyncStorage.getItem(key);
    return row === FILE_MARKER ? getValueFile(key).text() : row;
  },
  setItem: async (key, value) => {
    const fitsInRow = value.length <= MAX_ROW_LENGTH;
    if (fitsInRow) deleteValueFile(key);
    else getValueFile(key).write(value);
    await AsyncStorage.setItem(key, fitsInRow ? value : FILE_MARKER);
  },
  removeItem: async (key) => {
    deleteValueFile(key);
    await AsyncStorage.removeItem(key);
  },
};
