const { dirname, join, relative } = require('node:path')

const PACKAGE = join(__dirname, '../node_modules/jschardet')
const { browser } = require(join(PACKAGE, 'package.json'))

/** For a phone Metro picks jschardet's Node build, which needs node:zlib. */
module.exports = ({ caller }) => {
  const isMetro = caller((options) => options?.name === 'metro')
  return {
    name: 'jschardet-browser-build',
    visitor: {
      ImportDeclaration({ node }, { filename }) {
        if (isMetro && node.source.value === 'jschardet')
          node.source.value = relative(
            dirname(filename),
            join(PACKAGE, browser),
          )
      },
    },
  }
}
