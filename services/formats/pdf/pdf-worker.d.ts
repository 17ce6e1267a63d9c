declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs' {
  export const WorkerMessageHandler: {
    initializeFromPort(port: object): void
    /** Added by patches/pdfjs-dist.patch: called before a stream's buffer grows to `length`. */
    onInflate?: (length: number) => void
  }
}
