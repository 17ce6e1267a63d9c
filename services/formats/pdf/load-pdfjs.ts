import '@/services/formats/text/install-text-decoder'

/**
 * pdf.js reads pages ahead and never awaits the damaged ones. A phone ignores
 * such rejections, but they would end `analyze`'s Node process.
 */
function ignoreReadAhead(reason: Error | undefined) {
  if (
    !/^(?:XRefEntryException|ParserEOFException|FormatError)$/.test(
      reason?.name ?? '',
    )
  )
    throw reason
}

async function load() {
  globalThis.process?.on?.('unhandledRejection', ignoreReadAhead)
  const { log } = console
  const { push } = Array.prototype
  // On Node, pdf.js logs that it cannot draw, in the middle of `analyze`'s JSON.
  console.log = () => {}
  try {
    const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs')
    const worker = await import('pdfjs-dist/legacy/build/pdf.worker.mjs')
    return { pdfjs, worker }
  } finally {
    console.log = log
    // Its polyfills replace `push` for an edge case, and slow the whole app.
    // eslint-disable-next-line no-extend-native
    Array.prototype.push = push
  }
}

let library: ReturnType<typeof load> | undefined

export const loadPdfjs = () => (library ??= load())
