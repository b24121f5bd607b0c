import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deviceFiles } from './expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** Every source decodes to this portrait 12 MP image. */
export const decodedImage = {
  width: 3024,
  height: 4032,
  release() {},
  saveAsync: jest.fn(async () => {
    const uri = `file:///cache/${randomUUID()}.jpg`;
    deviceFiles.set(uri, readFileSync('assets/favicon.png'));
    return { uri };
  }),
};

export const manipulatorContext = { resize: jest.fn(), renderAsync: async () => decodedImage, release() {} };

export const ImageManipulator = { manipulate: () => manipulatorContext };
