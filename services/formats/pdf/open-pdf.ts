import '@/services/formats/engine/install-text-decoder'

import type { PDFDocumentProxy } from 'pdfjs-dist'

import { createInProcessPort } from '@/services/formats/pdf/in-process-port'
import { Refusal } from '@/services/formats/refusal'

async function loadLibrary() {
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

let library: ReturnType<typeof loadLibrary> | undefined

export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { pdfjs, worker } = await (library ??= loadLibrary())
  const port = createInProcessPort()
  worker.WorkerMessageHandler.initializeFromPort(port)
  const verbosity = pdfjs.VerbosityLevel.ERRORS
  const task = pdfjs.getDocument({
    // pdf.js takes ownership of its data.
    data: new Uint8Array(bytes),
    worker: pdfjs.PDFWorker.fromPort({
      port: port as unknown as Worker,
      verbosity,
    }),
    verbosity,
    isEvalSupported: false,
    disableFontFace: true,
    useSystemFonts: false,
    useWorkerFetch: false,
  })
  try {
    return await read(await task.promise.catch(refuseLocked))
  } finally {
    await task.destroy()
  }
}

function refuseLocked(error: Error): never {
  if (error.name !== 'PasswordException' && !/encrypt/i.test(error.message))
    throw error
  throw new Refusal(error.name === 'PasswordException' ? 'password' : 'drm')
}
