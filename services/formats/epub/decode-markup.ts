import { getBOMEncoding, normalizeEncoding } from '@exodus/bytes/encoding.js'

import { decodeInSteps } from '@/services/formats/text/decode-in-steps'
import type { Checkpoint } from '@/services/pacing'

const DECLARATION_BYTES = 80

/** An XML file states its own encoding, and is UTF-8 otherwise (XML 1.0, 4.3.3). */
export async function decodeMarkup(bytes: Uint8Array, checkpoint: Checkpoint) {
  const head = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES))
  // A declaration that is readable as ASCII cannot be right about UTF-16.
  const declared = /encoding=["']((?!utf)[\w-]+)/i.exec(head)?.[1] ?? ''
  const label = getBOMEncoding(bytes) ?? normalizeEncoding(declared) ?? 'utf-8'
  return (await decodeInSteps(bytes, label, checkpoint)).join('')
}
