import type { PDFDocumentProxy } from 'pdfjs-dist'

import {
  MAX_PDF_INFLATION,
  MAX_PDF_STREAM_BYTES,
} from '@/services/formats/limits'
import { BundledCharacterMaps } from '@/services/formats/pdf/character-maps'
import { createInProcessPort } from '@/services/formats/pdf/in-process-port'
import { loadPdfjs } from '@/services/formats/pdf/load-pdfjs'
import { Refusal, refuseAsDamaged } from '@/services/formats/refusal'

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
    CMapReaderFactory: BundledCharacterMaps,
  })
  // pdf.js skips a stream that fails, so the refusal has to go round it.
  const tooLarge = new Promise<never>((_, refuse) => {
    worker.WorkerMessageHandler.onInflate = ({
      requested,
      inflated,
      consumed,
      isFont,
    }) => {
      const { times, fromBytes } = MAX_PDF_INFLATION
      const isBomb =
        !isFont && inflated >= Math.max(fromBytes, consumed * times)
      if (!isBomb && requested <= MAX_PDF_STREAM_BYTES) return
      const refusal = new Refusal('file-too-large')
      refuse(refusal)
      throw refusal
    }
  })
  try {
    return await Promise.race([tooLarge, task.promise.then(read, refuseLocked)])
  } finally {
    await task.destroy()
  }
}

function refuseLocked(error: Error): never {
  if (error.name !== 'PasswordException' && !/encrypt/i.test(error.message))
    refuseAsDamaged(error)
  throw new Refusal(
    error.name === 'PasswordException' ? 'password' : 'drm',
    error,
  )
}
