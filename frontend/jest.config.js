const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

function buildProject(platform) {
  // Watch plugins are valid only outside `projects`.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform[SOURCE_PATTERN];

  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native-mocks.ts',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro resolves this to the source, and Jest to a compiled copy that the library's jestSetup does not mock.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // A platform's preset lacks the Babel options of the default preset, and would need a babel.config.js.
    transform: {
      ...transform,
      [SOURCE_PATTERN]: [
        transformer,
        { ...babelOptions, caller: { ...babelOptions.caller, platform, supportsReactCompiler: true } },
      ],
    },
    // These packages ship ES modules only, so Babel must transform them too.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@noble|@shopify|yoga-layout|'),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), maxWorkers: 2, testTimeout: 120_000 };
