// Jest's transformer for the packages that ship untranspiled. Babel takes a minute a platform for
// them, so it gets only those that esbuild cannot do.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');

const { createTransformer } = require('babel-jest');
const esbuild = require('esbuild');

const NEEDS_BABEL = /@flow|codegenNative|['"]worklet['"]/;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const OWN_VERSION = readFileSync(module.filename, 'utf8') + esbuild.version;

exports.createTransformer = ({ caller }) => {
  const babel = createTransformer({ caller });
  return {
    getCacheKey: (source, path, options) =>
      NEEDS_BABEL.test(source)
        ? babel.getCacheKey(source, path, options)
        : createHash('sha1')
            .update([OWN_VERSION, caller.platform, path, source].join())
            .digest('hex'),

    process(source, path, options) {
      if (NEEDS_BABEL.test(source)) return babel.process(source, path, options);
      const { code } = esbuild.transformSync(source, {
        loader: LOADERS[extname(path)] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(caller.platform) },
        supported: { 'dynamic-import': false },
        // As under Babel, a field that is only declared must not overwrite what the base class set.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      // In a scope of its own, since a class may be named like a global that Jest hands in.
      return { code: `(() => {${code}\n})()` };
    },
  };
};
