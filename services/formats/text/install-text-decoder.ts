import { TextDecoder } from '@exodus/bytes/encoding.js'

// jschardet and pdf.js use the global decoder, and Expo's knows only UTF-8.
if ('HermesInternal' in globalThis)
  Object.defineProperty(globalThis, 'TextDecoder', {
    value: TextDecoder,
    configurable: true,
    writable: true,
  })
