import { openDatabase } from '@/db/database';
import type { Device } from '@/libs/device/contracts';
import { keepLogIn, loggedAs } from '@/libs/log';

import { createListRefresher } from './lists/refresh';
import { createReceiptKeeper } from './receipts/keeper';
import { Scanning } from './receipts/scanning';
import { UploadMonitor } from './upload/monitor';
import { wipeLeftovers } from './upload/wipe';
import type { App } from './workspace';

export async function startApp(
  device: Device,
  migrations: string[],
  onListsRebuilt?: () => void,
): Promise<App> {
  const [connection] = await Promise.all([device.connectToSqlite(), keepLogIn(device.logFile)]);
  const database = await openDatabase(connection, migrations, { onListsRebuilt });
  await database.write((tx) => wipeLeftovers(tx, device));
  const keeper = createReceiptKeeper(database, device);
  const parts = { device, database, keeper, uploads: new UploadMonitor() };
  const scanning = new Scanning(parts);
  void keeper
    .sweep()
    .catch(loggedAs('start.sweep'))
    .then(() => scanning.resume());
  const refreshList = createListRefresher({ database, digestOf: device.digestOf });
  return { ...parts, scanning, refreshList };
}
