// The phone presets replace `fetch` and its classes, so the stand-in runs in a process of its own.
import { startStandIn } from '@/stand-in/server';

void startStandIn({ folder: process.argv[2] }).then((standIn) => {
  process.on('message', ({ fault, company }) => {
    if (fault) standIn.faults.add(fault);
    Object.assign(standIn.company, company);
    process.send('done');
  });
  process.on('disconnect', () => process.exit());
  process.send(standIn.url);
});
