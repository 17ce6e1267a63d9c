import '@/services/formats/text/install-text-decoder'

import { getBOMEncoding } from '@exodus/bytes/encoding.js'
import { chardet } from 'jschardet'

import { Refusal } from '@/services/formats/refusal'
import { decodeInSteps } from '@/services/formats/text/decode-in-steps'
import type { Checkpoint } from '@/services/pacing'

/** What English books come in, by jschardet's name and the WHATWG label. */
const LABELS: Record<string, string | undefined> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
  cp932: 'shift_jis',
}

/** A novel's first accent may come long after the 200 kB read by default. */
const SAMPLE_BYTES = 1024 * 1024

const detect = (bytes: Uint8Array) =>
  chardet.detect(bytes, {
    includeEncodings: Object.keys(LABELS),
    compatNames: false,
    maxBytes: SAMPLE_BYTES,
    // English in Shift_JIS has too few double-byte signs to be named as such.
    noMatchEncoding: 'cp932',
  }).encoding

export function decodeText(bytes: Uint8Array, checkpoint: Checkpoint) {
  const label = LABELS[detect(bytes) ?? '']
  if (!label) throw new Refusal('unsupported')
  return decodeInSteps(bytes, getBOMEncoding(bytes) ?? label, checkpoint)
}

/** Any sample that needs the detector's statistical models loads them. */
export const warmUpDecoder = () =>
  detect(
    Uint8Array.from('Un caf\xe9 au lait', (letter) => letter.charCodeAt(0)),
  )
