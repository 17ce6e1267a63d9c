import '@/services/formats/text/install-text-decoder'

import { getBOMEncoding } from '@exodus/bytes/encoding.js'
import { chardet } from 'jschardet'

import { Refusal } from '@/services/formats/refusal'
import { decodeInSteps } from '@/services/formats/text/decode-in-steps'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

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

/** The detector cannot pause, so it gets a small sample. */
const SAMPLE_BYTES = 8 * 1024
const CONTEXT_BYTES = 32
const BYTES_PER_STEP = 128 * 1024

/** The file's start, and what follows each byte that is not plain ASCII, however late. */
async function sampleOf(bytes: Uint8Array, checkpoint: Checkpoint) {
  const sample: number[] = []
  let keepUntil = SAMPLE_BYTES / 8
  await inSlices(bytes.length, BYTES_PER_STEP, checkpoint, (from, to) => {
    // One byte over the size tells the detector that the sample was cut.
    for (let at = from; at < to && sample.length <= SAMPLE_BYTES; at++) {
      const byte = bytes[at]
      if (byte > 0x7f || byte === 0)
        keepUntil = Math.max(keepUntil, at + CONTEXT_BYTES)
      if (at < keepUntil) sample.push(byte)
    }
  })
  return Uint8Array.from(sample)
}

const detect = (bytes: Uint8Array) =>
  chardet.detect(bytes, {
    includeEncodings: Object.keys(LABELS),
    compatNames: false,
    maxBytes: SAMPLE_BYTES,
    // English in Shift_JIS has too few double-byte signs to be named as such.
    noMatchEncoding: 'cp932',
  }).encoding

export async function decodeText(bytes: Uint8Array, checkpoint: Checkpoint) {
  const label =
    LABELS[detect(await sampleOf(bytes, stage(checkpoint, 0, 0.3))) ?? '']
  if (!label) throw new Refusal('unsupported')
  return decodeInSteps(
    bytes,
    getBOMEncoding(bytes) ?? label,
    stage(checkpoint, 0.3, 1),
  )
}

/** Any sample that needs the detector's statistical models loads them. */
export const warmUpDecoder = () =>
  detect(
    Uint8Array.from('Un caf\xe9 au lait', (letter) => letter.charCodeAt(0)),
  )
