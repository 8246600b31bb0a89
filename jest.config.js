const { paths } = require('./tsconfig.json').compilerOptions;

const shared = {
  roots: ['<rootDir>/test'],
  modulePathIgnorePatterns: ['<rootDir>/test/e2e/app'],
  moduleNameMapper: Object.fromEntries(
    Object.entries(paths).map(([alias, [folder]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      `<rootDir>/${folder.replace('*', '$1')}`,
    ]),
  ),
};

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  setupFiles: ['<rootDir>/test/setup/storage.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/setup/storage.ts', '<rootDir>/test/setup/phone.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@gorhom|standard-navigation|uuid))',
  ],
});

module.exports = {
  // With a cold transform cache, the first render of the app can take over a minute.
  testTimeout: 180_000,
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  projects: [node, phone('ios'), phone('android')],
};
