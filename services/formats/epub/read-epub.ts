import { createBlockList } from '@/services/formats/block-list'
import type { Block, DraftReader } from '@/services/formats/draft'
import { openArchive, readEntry } from '@/services/formats/epub/archive'
import { refuseEncrypted, refuseScrambled } from '@/services/formats/epub/drm'
import { keepStory, noNotes } from '@/services/formats/epub/notes'
import { type Place, readOutline } from '@/services/formats/epub/outline'
import { readPackage } from '@/services/formats/epub/package'
import { joinPrintedLines } from '@/services/formats/epub/printed-lines'
import { readDocument } from '@/services/formats/epub/read-document'
import { createSheetReader } from '@/services/formats/epub/style-sheet'
import type { ZipEntry } from '@/services/formats/epub/zip-directory'
import { MAX_TEXT_BYTES } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { sizeOf, sum } from '@/services/formats/structure/measure'
import { startsLowerCase } from '@/services/formats/text/shape'
import { stage } from '@/services/pacing'

/** A book made from a scan has a file for each page, and pages start mid-sentence. */
const arePages = (firstBlocks: Block[]) =>
  firstBlocks.filter(({ text }) => startsLowerCase(text)).length >
  firstBlocks.length / 4

export const readEpub: DraftReader = async (bytes, checkpoint) => {
  const archive = openArchive(bytes)
  const epub = await readPackage(archive, stage(checkpoint, 0, 0))
  await refuseEncrypted(archive, epub.spine, stage(checkpoint, 0, 0))
  const totalBytes = sum(epub.spine.map(({ entry }) => entry.size))
  if (totalBytes > MAX_TEXT_BYTES) throw new Refusal('file-too-large')

  const styleSheetsOf = createSheetReader(archive)
  const list = createBlockList()
  const { blocks } = list
  const places = new Map<ZipEntry, Place>()
  const firstBlocks: Block[] = []
  const notes = noNotes()
  let bytesRead = 0
  for (const { entry, isAside } of epub.spine) {
    if (places.has(entry)) continue
    const share = (part: number) => (bytesRead + entry.size * part) / totalBytes
    const markup = await readEntry(
      entry,
      stage(checkpoint, share(0), share(0.5)),
    )
    refuseScrambled(archive, markup)
    const start = blocks.length
    const anchors = await readDocument(
      markup,
      list,
      notes,
      await styleSheetsOf(
        markup,
        entry,
        stage(checkpoint, share(0.5), share(0.5)),
      ),
      stage(checkpoint, share(0.5), share(1)),
    )
    bytesRead += entry.size

    places.set(entry, { start, anchors })
    if (blocks[start]) firstBlocks.push(blocks[start])
    if (isAside) for (const block of blocks.slice(start)) block.isMatter = true
  }
  if (!arePages(firstBlocks))
    for (const block of firstBlocks) block.opensFile = true

  keepStory(blocks, notes)
  ignoreWrongLanguage(blocks)

  const done = stage(checkpoint, 1, 1)
  const outline = await readOutline(archive, epub, places, done)
  return joinPrintedLines(
    { title: epub.title, author: epub.author, blocks, outline },
    done,
  )
}

/** Converters give the whole text the language of the computer that they ran on. */
function ignoreWrongLanguage(blocks: Block[]) {
  const marked = blocks.filter(({ foreign }) => foreign)
  if (
    sum(marked.map(({ foreign = [] }) => foreign.join('').length)) >
    sizeOf(blocks) / 2
  )
    for (const block of marked) block.foreign = undefined
}
