import type { LogFile } from '@/libs/log';

export const logFile: LogFile = {
  read: async () => localStorage.getItem('log') ?? '',
  write: async (text) => localStorage.setItem('log', text),
};
