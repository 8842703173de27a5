import { createTransformer as createBabelTransformer } from 'babel-jest';

// Jest caches per project, so it would compile every module once for each platform.
const resultsByKey = new Map();

/** babel-jest, except that iOS and Android share the modules that compile to the same code. */
function createTransformer(babelOptions) {
  const transformer = createBabelTransformer(babelOptions);
  return {
    ...transformer,
    process(source, path, options) {
      // Outside production, this is the only expression that Babel replaces with the platform.
      if (source.includes('EXPO_OS')) return transformer.process(source, path, options);
      const key = `${path}\n${source}`;
      if (!resultsByKey.has(key)) resultsByKey.set(key, transformer.process(source, path, options));
      return resultsByKey.get(key);
    },
  };
}

export default { createTransformer };
