const alias = { '^@/(.*)$': '<rootDir>/$1' }

module.exports = {
  // Only there to end a hang; no test is about speed.
  testTimeout: 600_000,
  projects: [
    {
      // Plain TypeScript, run as `analyze` runs it.
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/__tests__/{services,controllers,scripts}/**/*.test.ts',
      ],
      moduleNameMapper: alias,
      // Babel takes a minute over pdf.js alone.
      transform: { '\\.(m?js|ts)$': '@swc/jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!.*(htmlparser2|entities|dom|css-select|css-what|nth-check|boolbase|pdfjs-dist|@exodus|jschardet|fast-check|pure-rand))',
      ],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{app,device}/**/*.test.ts?(x)'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/__tests__/support/no-styles.js',
        ...alias,
      },
      setupFiles: ['<rootDir>/__tests__/support/native-modules.js'],
      transformIgnorePatterns: [
        '/node_modules/(?!.*(react-native|expo|flash-list|standard-navigation|htmlparser2|entities|dom|css-select|css-what|nth-check|boolbase|@exodus|jschardet))',
      ],
    },
  ],
}
