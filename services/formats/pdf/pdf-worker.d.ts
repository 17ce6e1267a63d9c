declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs' {
  export const WorkerMessageHandler: {
    initializeFromPort(port: object): void
    /** Added by patches/pdfjs-dist.patch: called before a stream's buffer grows. */
    onInflate?: (stream: {
      requested: number
      inflated: number
      /** The bytes of the file that gave `inflated`. */
      consumed: number
      isFont: boolean
    }) => void
  }
}
