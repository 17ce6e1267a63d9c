import { unpackRefs } from '@/services/analysis/book-lemma'
import { sentenceAround } from '@/services/analysis/sentences'
import { prepareBook } from '@/services/import/prepare-book'
import { createCheckpoint } from '@/services/pacing'

async function importFile(name: string, bytes: Uint8Array) {
  const prepared = await prepareBook(bytes, name, createCheckpoint())
  if (!prepared.ok) return prepared.failure
  const { text, analysis } = prepared.value
  const firstSentences = analysis.lemmas.map(({ sentenceRefs }) => {
    const [{ chapterIndex, offset }] = unpackRefs(sentenceRefs)
    return sentenceAround(text.chapters[chapterIndex].text, offset)
  })
  const { layout, ...book } = text
  return { text: book, verdicts: layout.verdicts, analysis, firstSentences }
}

export type Imported = Record<string, Awaited<ReturnType<typeof importFile>>>

/** Everything that an import gives, by file name. */
export default async function importFiles(files: Record<string, Uint8Array>) {
  const imported: Imported = {}
  for (const [name, bytes] of Object.entries(files))
    imported[name] = await importFile(name, bytes)
  return imported
}
