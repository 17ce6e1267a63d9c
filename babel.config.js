/** The code that runs for every word of a book. */
const HOT_SERVICES =
  /services[\\/](analysis|dictionary|expressions|grammar)[\\/][\w-]+\.ts$/

module.exports = function (api) {
  api.cache(true)
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
      'nativewind/babel',
    ],
    plugins: [
      './plugins/inline-dynamic-imports',
      './plugins/jschardet-browser-build',
    ],
    overrides: [
      {
        // Expo exports each constant through a getter, which on Hermes costs as
        // much as four calls. Babel's own transform makes it a plain property.
        test: (path) => HOT_SERVICES.test(path ?? ''),
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  }
}
