import { File, Paths } from 'expo-file-system';

import type { LogFile } from '@/libs/log';

const file = (): File => new File(Paths.document, 'log.txt');

export const logFile: LogFile = {
  read: async () => (file().exists ? file().text() : ''),
  write: async (text) => file().write(text),
};
