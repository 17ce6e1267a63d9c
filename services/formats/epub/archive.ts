import { Inflate, inflateSync } from 'fflate'

import { decodeMarkup } from '@/services/formats/epub/decode-markup'
import {
  readZipDirectory,
  type ZipEntry,
} from '@/services/formats/epub/zip-directory'
import { MAX_XML_BYTES } from '@/services/formats/limits'
import { parsing, Refusal } from '@/services/formats/refusal'
import { type Checkpoint, inSlices, stage } from '@/services/pacing'

/** Finds an entry by its path, or by a link to it from the file at `base`. */
export type Archive = (href: string, base?: string) => ZipEntry | undefined

const PACKED_BYTES_PER_STEP = 32 * 1024

export function openArchive(bytes: Uint8Array): Archive {
  const entries = parsing(() => readZipDirectory(bytes))
  const exact = new Map(entries.map((entry) => [entry.name, entry]))
  const loose = new Map(entries.map((entry) => [loosely(entry.name), entry]))
  // Zipping a book's folder puts everything one level down.
  const root =
    entries
      .map(({ name }) => /^(.*)META-INF[\\/]container\.xml$/i.exec(name)?.[1])
      .find((prefix) => prefix !== undefined) ?? ''
  return (href, base = root) => {
    const path = resolve(href, base)
    return exact.get(percentDecoded(path)) ?? loose.get(loosely(path))
  }
}

/** Books made on Windows or macOS get case, slashes and accents wrong. */
const loosely = (path: string) =>
  percentDecoded(path).replace(/\\/g, '/').normalize('NFC').toLowerCase()

export function percentDecoded(text: string): string {
  try {
    return decodeURIComponent(text)
  } catch {
    // A bare percent sign, as in "100%.xhtml".
    return text
  }
}

function resolve(href: string, base: string): string {
  const steps = href.startsWith('/') ? [] : base.split(/[\\/]/).slice(0, -1)
  for (const step of href.split(/[\\/]/)) {
    if (step === '..') steps.pop()
    else if (step !== '.' && step !== '') steps.push(step)
  }
  return steps.join('/')
}

export async function readEntry(
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<string> {
  if (entry.isEncrypted) throw new Refusal('password')
  const bytes = entry.isDeflated
    ? await inflate(entry, stage(checkpoint, 0, 0.8))
    : entry.packed
  if (bytes.length !== entry.size) throw new Refusal('corrupt')
  return decodeMarkup(bytes, stage(checkpoint, 0.8, 1))
}

export function readXmlEntry(entry: ZipEntry, checkpoint: Checkpoint) {
  if (entry.size > MAX_XML_BYTES) throw new Refusal('file-too-large')
  return readEntry(entry, checkpoint)
}

async function inflate({ packed, size }: ZipEntry, checkpoint: Checkpoint) {
  // The limits rely on the declared size, so an entry may not outgrow it.
  if (packed.length <= PACKED_BYTES_PER_STEP)
    return parsing(() => inflateSync(packed, { out: new Uint8Array(size + 1) }))
  const bytes = new Uint8Array(size)
  let length = 0
  const inflater = new Inflate((chunk) => {
    if (length + chunk.length > size) throw new Refusal('corrupt')
    bytes.set(chunk, length)
    length += chunk.length
  })
  await inSlices(packed.length, PACKED_BYTES_PER_STEP, checkpoint, (from, to) =>
    parsing(() =>
      inflater.push(packed.subarray(from, to), to === packed.length),
    ),
  )
  return bytes.subarray(0, length)
}
