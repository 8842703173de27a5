import swcJest from '@swc/jest';
import { createTransformer as createBabelTransformer } from 'babel-jest';

// Only Expo's Babel preset extracts worklets and inlines the platform's name.
const NEEDS_EXPO_PRESET = /['"]react-native-reanimated['"]|process\.env\.EXPO_OS/;

const TYPESCRIPT_PARSER = { syntax: 'typescript' };
const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };

function createSwcTransformer(parser, reactCompiler) {
  return swcJest.createTransformer({
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        reactCompiler,
        // As in Expo's preset, a field that only declares a type is not initialized.
        useDefineForClassFields: false,
      },
    },
    // With lazy imports, a test file loads only the libraries that it uses.
    module: { type: 'commonjs', lazy: true },
  });
}

function createTransformerGroup({ platform, reactCompiler }) {
  return {
    typescript: createSwcTransformer(TYPESCRIPT_PARSER, reactCompiler),
    flow: createSwcTransformer(FLOW_PARSER, reactCompiler),
    expo: createBabelTransformer({
      caller: {
        name: 'metro',
        bundler: 'jest',
        platform,
        engine: 'hermes',
        supportsReactCompiler: reactCompiler,
      },
      presets: [['babel-preset-expo', { lazyImports: true }]],
    }),
  };
}

/** Compiles with SWC wherever it can, since Babel takes ten times as long. */
function createTransformer({ platform }) {
  // As in Metro, the React Compiler skips libraries.
  const sourceGroup = createTransformerGroup({ platform, reactCompiler: true });
  const libraryGroup = createTransformerGroup({ platform, reactCompiler: false });

  function selectTransformer(source, path) {
    const group = path.includes('node_modules') ? libraryGroup : sourceGroup;
    if (NEEDS_EXPO_PRESET.test(source)) return group.expo;
    return /\.tsx?$/.test(path) ? group.typescript : group.flow;
  }

  return {
    getCacheKey: (source, path, options) =>
      selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) =>
      selectTransformer(source, path).process(source, path, options),
  };
}

export default { createTransformer };
