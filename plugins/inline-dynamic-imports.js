const READERS = /[\\/](?:services[\\/]formats|pdfjs-dist)[\\/]/

/**
 * Rewrites `import()` in the book readers and in pdf.js.
 *
 * A literal one becomes a deferred `require`: still run only when needed, but
 * kept in the main bundle, so that the web build imports books offline.
 * pdf.js also has computed ones and `import.meta`, which it does not need here
 * and Hermes cannot compile.
 */
module.exports = ({ template, types }) => ({
  name: 'inline-dynamic-imports',
  visitor: {
    Program(program, { filename }) {
      if (!READERS.test(filename ?? '')) return
      program.traverse({
        MetaProperty(meta) {
          if (meta.node.meta.name === 'import')
            meta.replaceWith(types.objectExpression([]))
        },
        CallExpression(call) {
          if (!types.isImport(call.node.callee)) return
          const [source] = call.node.arguments
          call.replaceWith(
            types.isStringLiteral(source)
              ? template.expression
                  .ast`Promise.resolve().then(() => require(${source}))`
              : template.expression
                  .ast`Promise.reject(new Error('No dynamic import'))`,
          )
        },
      })
    },
  },
})
