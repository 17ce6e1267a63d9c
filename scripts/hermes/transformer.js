const { resolve } = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const expo = require(
  getDefaultConfig(resolve(__dirname, '../..')).transformer
    .babelTransformerPath,
)

/** Hermes 0.12 has no \p{…}, and Babel expands it only in a literal. */
const regExpLiterals = ({ types }) => ({
  visitor: {
    NewExpression(path) {
      const [source, flags] = path.node.arguments
      if (
        types.isIdentifier(path.node.callee, { name: 'RegExp' }) &&
        types.isStringLiteral(source) &&
        types.isStringLiteral(flags) &&
        source.value.includes('\\p{')
      )
        path.replaceWith(types.regExpLiteral(source.value, flags.value))
    },
  },
})

/** The app's Babel config. With no engine named, its preset targets old Hermes. */
module.exports = {
  ...expo,
  transform: ({ options, plugins = [], ...file }) =>
    expo.transform({
      ...file,
      plugins: [...plugins, regExpLiterals],
      options: {
        ...options,
        customTransformOptions: {
          ...options.customTransformOptions,
          engine: undefined,
        },
      },
    }),
}
