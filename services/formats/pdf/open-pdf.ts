import type { PDFDocumentProxy } from 'pdfjs-dist'

import { createInProcessPort } from '@/services/formats/pdf/in-process-port'
import { loadPdfjs } from '@/services/formats/pdf/load-pdfjs'
import { Refusal } from '@/services/formats/refusal'

export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { pdfjs, worker } = await loadPdfjs()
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
