import { jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

interface Size {
  width: number;
  height: number;
}

interface PickerOptions {
  isGranted?: boolean;
  /** A result from before the app's restart is pending. */
  wasInterrupted?: boolean;
  photoCount?: number;
  /** The size of each photo after its EXIF rotation. */
  uprightSize?: Size;
  reportedSize?: Size;
  /** A JPEG's size is this times its quality. */
  fullQualityBytes?: number;
}

function writeTemporaryFile(sizeBytes: number) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

function createManipulatorContext(uprightSize: Size, fullQualityBytes: number) {
  let size = uprightSize;
  return {
    release: () => {},
    resize: ({ width, height }: Partial<Size>) => {
      const scale = width ? width / size.width : height! / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    renderAsync: async () => ({
      ...size,
      release: () => {},
      saveAsync: async ({ compress }: { compress: number }) => ({
        ...size,
        uri: writeTemporaryFile(Math.round(fullQualityBytes * compress)),
      }),
    }),
  };
}

/** Stands in for the native camera, photo library and image editor. */
export function mockPhotoPicker({
  isGranted = true,
  wasInterrupted = false,
  photoCount = 1,
  uprightSize = { width: 3024, height: 4032 },
  reportedSize = uprightSize,
  fullQualityBytes = 1000,
}: PickerOptions = {}) {
  const requestPermission = async () => ({ granted: isGranted });
  const launchPicker = async () => ({
    canceled: false,
    assets: Array.from({ length: photoCount }, () => ({
      ...reportedSize,
      uri: writeTemporaryFile(1),
    })),
  });
  Object.assign(jest.requireMock<object>('expo-image-picker'), {
    requestCameraPermissionsAsync: requestPermission,
    requestMediaLibraryPermissionsAsync: requestPermission,
    getPendingResultAsync: async () => (wasInterrupted ? launchPicker() : null),
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
  });
  ImageManipulator.manipulate = () => createManipulatorContext(uprightSize, fullQualityBytes);
}

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

/** Every file on the phone, inside and outside the file store. */
export function listDeviceFiles() {
  return [Paths.cache, Paths.document].flatMap(listFiles);
}
