const alias = { '^@/(.*)$': '<rootDir>/$1' }

module.exports = {
  projects: [
    {
      // Plain TypeScript, run as `analyze` runs it.
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/{services,scripts}/**/*.test.ts'],
      moduleNameMapper: alias,
      transform: {
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            plugins: ['./plugins/inline-dynamic-imports'],
          },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!.*(htmlparser2|entities|dom|pdfjs-dist|@exodus|jschardet|fast-check|pure-rand))',
      ],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/__tests__/{app,controllers,device}/**/*.test.ts?(x)',
      ],
      moduleNameMapper: alias,
    },
  ],
}
