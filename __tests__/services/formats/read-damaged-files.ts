// Run by damaged-files.test.ts in a process of its own, where a hang can be ended.
import assert from 'node:assert/strict'

import * as fc from 'fast-check'
import { unzipSync, zipSync } from 'fflate'

import { makeEpub } from '@/__tests__/support/make-epub'
import type { BookText } from '@/services/formats/book-text'
import { readBook } from '@/services/formats/read-book'
import { uninterrupted } from '@/services/pacing'

import { failureOf, prose, read, sentence } from './helpers'
import { sampleBooks } from './sample-books'

const SEEDED = { seed: 1865, numRuns: 200 }

async function holds<Input>(
  claim: string,
  inputs: fc.Arbitrary<Input>,
  check: (input: Input) => Promise<void>,
) {
  console.log(claim)
  await fc.assert(fc.asyncProperty(inputs, check), SEEDED)
}

function assertWellFormed({ title, chapters }: BookText) {
  assert.notEqual(title, '')
  assert.notEqual(chapters.length, 0)
  for (const chapter of chapters) {
    assert.notEqual(chapter.title, '')
    assert.doesNotMatch(chapter.text, /^$|^ | $| {2}|[\0-\t\v-\x1f]/m)
  }
}

const bookOrRefusal = (name: string) => async (bytes: Uint8Array) => {
  const outcome = await readBook(bytes, name, uninterrupted)
  if (outcome.ok) assertWellFormed(outcome.value)
  else assert.ok(outcome.failure)
}

const position = fc.noBias(fc.nat())

const cutShort = (bytes: Uint8Array, mostKept = 1) =>
  position.map((end) => bytes.slice(0, end % (bytes.length * mostKept)))

const edit = fc.record({
  at: position,
  added: fc.uint8Array({ maxLength: 4 }),
  // Most edits overwrite, which leaves a file's offsets right.
  removed: fc.oneof(
    { arbitrary: fc.constant(undefined), weight: 4 },
    fc.nat(4),
  ),
})

const mutated = (bytes: Uint8Array) =>
  fc.array(edit, { minLength: 1, maxLength: 6 }).map((edits) => {
    const copy = [...bytes]
    for (const { at, added, removed = added.length } of edits)
      copy.splice(at % copy.length, removed, ...added)
    return Uint8Array.from(copy)
  })

async function checkDamage() {
  const [txt, epub, pdf] = sampleBooks(3)
  for (const [name, bytes] of [txt, epub, pdf]) {
    await holds(`${name} cut short`, cutShort(bytes), bookOrRefusal(name))
    await holds(`${name} mutated`, mutated(bytes), bookOrRefusal(name))
  }
  for (const [name, bytes] of [epub, pdf])
    await holds(
      `part of ${name} is never a shorter book`,
      cutShort(bytes, 0.75),
      async (part) => assert.equal(await failureOf(part, name), 'corrupt'),
    )

  const files = unzipSync(epub[1])
  const withDamagedEntry = fc.oneof(
    ...Object.entries(files).map(([path, bytes]) =>
      mutated(bytes).map((damaged) =>
        zipSync({ ...files, [path]: damaged }, { level: 0 }),
      ),
    ),
  )
  await holds(
    'a file inside an EPUB mutated',
    withDamagedEntry,
    bookOrRefusal(epub[0]),
  )
}

/** Sound files are never refused, whatever their headings. */
async function checkJumbledHeadings() {
  const heading = fc.constantFrom(
    ...'Chapter 1|Chapter 2|CHAPTER III. The Sea|Part One|Part Two|I|II|1. The Mill|2|The Mill|The Ford|Contents|Introduction|Copyright|Notes|Prologue|Epilogue|THE END'.split(
      '|',
    ),
  )
  const body = fc.constantFrom('', sentence('heron'), prose('otter'))
  const sections = fc
    .array(fc.record({ title: heading, text: body }))
    .map((some) => [...some, { title: 'Chapter 9', text: prose('miller') }])
  const isRead = async (file: string | Uint8Array) =>
    assertWellFormed(await read(file))

  const texts = fc
    .tuple(sections, fc.constantFrom('\n', '\n\n', '\n\n\n\n'))
    .map(([all, gap]) =>
      all.flatMap(({ title, text }) => [title, text]).join(gap),
    )
  await holds('jumbled headings in a text file', texts, isRead)

  const links = fc.array(
    fc.tuple(position, fc.array(position, { maxLength: 3 })),
  )
  const epubs = fc.tuple(sections, links).map(([all, tree]) => {
    const link = (at: number) => ({
      title: all[at % all.length].title,
      href: `c${(at % all.length) + 1}.xhtml`,
    })
    return makeEpub({
      files: all.map(({ title, text }) => ({
        body: `<h2>${title}</h2><p>${text}</p>`,
      })),
      contents: tree.map(([at, children]) => ({
        ...link(at),
        children: children.map(link),
      })),
    })
  })
  await holds('jumbled contents in an EPUB', epubs, isRead)
}

void checkDamage()
  .then(checkJumbledHeadings)
  .then(() => console.log('All hold'))
