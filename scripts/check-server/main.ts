import { checkServer } from './check-server';
import { readCommandLine, USAGE, type Request } from './command-line';

const EXIT = { ok: 0, failed: 1, wrongCommand: 2 };

async function main(): Promise<number> {
  let request: Request | 'help';
  try {
    request = readCommandLine(process.argv.slice(2), process.env);
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    return EXIT.wrongCommand;
  }
  if (request === 'help') {
    console.log(USAGE);
    return EXIT.ok;
  }
  const findings = await checkServer(request, console.log);
  return findings.some(({ level }) => level === 'failed') ? EXIT.failed : EXIT.ok;
}

void main().then((code) => (process.exitCode = code));
