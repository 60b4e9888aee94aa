import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file itself, or every file below the folder, in a fixed order. */
export const filesAt = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesAt(join(path, name)))
    : [path];
