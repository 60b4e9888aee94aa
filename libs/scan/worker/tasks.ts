import { scanParts, scanPicture } from '../scan';
import type { Crop, Models, Pixels, Scan, ScanOptions } from '../types';

/** What the worker can be asked to do with some pictures. Plain JSON, as is the answer. */
export type Task = { name: 'picture'; options: ScanOptions } | { name: 'parts'; crop: Crop };

export type Answer = Scan;

export async function perform(task: Task, pictures: Pixels[], models: Models): Promise<Answer> {
  const [first] = pictures;
  if (!first) throw new Error('The task has no picture');
  return task.name === 'picture'
    ? scanPicture(first, models, task.options)
    : scanParts(pictures, models, task.crop);
}
