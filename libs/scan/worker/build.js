// Plain JavaScript, since Metro's configuration loads it.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { buildSync } = require('esbuild');

/**
 * Bundles the worker into one script, which the app ships as an asset, hence `.txt`. Metro cannot
 * bundle it: it rejects the runtime's `import()`.
 */
function buildScanWorker(projectRoot) {
  const outfile = join(projectRoot, 'generated/scan-worker.txt');
  const [{ text }] = buildSync({
    absWorkingDir: projectRoot,
    entryPoints: ['libs/scan/worker/main.ts'],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.5', 'chrome91'],
    write: false,
  }).outputFiles;

  // Another Metro may be reading it.
  if (existsSync(outfile) && readFileSync(outfile, 'utf8') === text) return;
  mkdirSync(dirname(outfile), { recursive: true });
  writeFileSync(outfile, text);
}

module.exports = { buildScanWorker };
