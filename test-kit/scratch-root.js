const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Makes the folder that holds a run's temporary files, and removes it when the run ends. */
module.exports = function makeScratchRoot() {
  const root = mkdtempSync(join(tmpdir(), 'expenses-run-'));
  process.env.SCRATCH_ROOT = root;
  process.on('exit', () => rmSync(root, { recursive: true, force: true }));
};
