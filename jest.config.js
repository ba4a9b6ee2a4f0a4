const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@hugeicons',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
  'openskill',
  'read-excel-file',
  'firebase/',
  '@firebase',
];

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(dist|build|functions/lib)/'],
};

const inNode = (name, folders) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!uuid|openskill)'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
});

export default {
  testTimeout: 120_000,
  projects: [
    inNode('domain', ['domain', 'print', 'store']),
    inNode('server', ['rules', 'functions']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
