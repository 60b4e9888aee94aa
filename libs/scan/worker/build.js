// Plain JavaScript, since Metro's configuration loads it.
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { buildSync } = require('esbuild');

/** One script that every supported web view runs. */
const bundle = (projectRoot, entryPoint, options) =>
  buildSync({
    absWorkingDir: projectRoot,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.5', 'chrome91'],
    write: false,
    ...options,
  }).outputFiles[0].text;

function writeGenerated(projectRoot, name, text) {
  const outfile = join(projectRoot, 'generated', name);
  // Another Metro may be reading it.
  if (existsSync(outfile) && readFileSync(outfile, 'utf8') === text) return;
  mkdirSync(dirname(outfile), { recursive: true });
  writeFileSync(outfile, text);
}

/**
 * Bundles the worker into one script, which the app ships as an asset, hence `.txt`. Metro cannot
 * bundle it: it rejects the runtime's `import()`.
 */
const buildScanWorker = (projectRoot) =>
  writeGenerated(projectRoot, 'scan-worker.txt', bundle(projectRoot, 'libs/scan/worker/main.ts'));

module.exports = { buildScanWorker, bundle, writeGenerated };
