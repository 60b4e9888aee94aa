// The phone presets replace `fetch` and its classes, so the stand-in runs in a process of its own.
// One process serves a file of tests, with a new stand-in for each.
import { startStandIn } from '@/stand-in/server';

let standIn;

process.on('message', async ({ startIn, fault, company }) => {
  if (startIn) {
    await standIn?.close();
    standIn = await startStandIn({ folder: startIn });
  }
  if (fault) standIn.faults.add(fault);
  Object.assign(standIn.company, company);
  process.send(standIn.url);
});
process.on('disconnect', () => process.exit());
