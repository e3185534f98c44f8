const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@shopify/flash-list',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

// The first, uncached run spends most of its time compiling React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, maxWorkers: 2 };
