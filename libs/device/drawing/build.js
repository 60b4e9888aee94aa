// Plain JavaScript, since Metro's configuration loads it.
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { bundle, writeGenerated } = require('../../scan/worker/build');

const RESOURCE_FOLDERS = ['standard_fonts', 'cmaps', 'wasm'];
const RESOURCE = /\.(pfb|ttf|bcmap)$|^(jbig2|openjpeg)\.wasm$|^LICENSE/;

/** Bundles pdf.js, its worker and its resources into one script, which the app ships as an asset. */
function buildPdfKit(projectRoot) {
  const pdfjs = join(projectRoot, 'node_modules/pdfjs-dist');
  const resources = RESOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(pdfjs, folder))
      .filter((name) => RESOURCE.test(name))
      .map((name) => [name, readFileSync(join(pdfjs, folder, name), 'base64')]),
  );
  const define = { 'import.meta.url': '""' };
  const worker = bundle(projectRoot, 'libs/device/drawing/pdf-worker.ts', { define });
  const kit = bundle(projectRoot, 'libs/device/drawing/pdf-kit.ts', {
    globalName: 'pdfKit',
    define: {
      ...define,
      PDF_WORKER_SCRIPT: JSON.stringify(worker),
      PDF_RESOURCES: JSON.stringify(Object.fromEntries(resources)),
    },
  });
  writeGenerated(projectRoot, 'pdf-kit.txt', kit);
}

module.exports = { buildPdfKit };
