import { type Archive, readXmlEntry } from '@/services/formats/epub/archive'
import type { SpineItem } from '@/services/formats/epub/package'
import { attribute, findAll, parseXml } from '@/services/formats/epub/xml'
import { Refusal } from '@/services/formats/refusal'
import type { Checkpoint } from '@/services/pacing'

/** Of Apple, Adobe and Kobo, whose books may list no encrypted files. */
const LICENCE_FILES = ['META-INF/sinf.xml', 'META-INF/rights.xml', 'rights.xml']

/** Only encrypted text is DRM: encryption.xml also lists obfuscated fonts. */
export async function refuseEncrypted(
  archive: Archive,
  spine: SpineItem[],
  checkpoint: Checkpoint,
) {
  const file = archive('META-INF/encryption.xml')
  if (!file) return
  const encrypted = new Set(
    findAll(
      parseXml(await readXmlEntry(file, checkpoint)),
      'CipherReference',
    ).map((reference) => archive(attribute(reference, 'URI'))),
  )
  if (spine.some(({ entry }) => encrypted.has(entry))) throw new Refusal('drm')
}

/** A chapter that is not markup is encrypted or damaged. */
export function refuseScrambled(archive: Archive, markup: string) {
  const head = markup.slice(0, 200)
  if (/^\s*</.test(head) || !head.includes('\ufffd')) return
  const isLicensed = LICENCE_FILES.some((path) => archive(path))
  throw new Refusal(isLicensed ? 'drm' : 'corrupt')
}
