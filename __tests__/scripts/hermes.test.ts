import { makeEpub } from '@/__tests__/support/make-epub'
import { makePdf } from '@/__tests__/support/make-pdf'
import importFiles, { type Imported } from '@/scripts/hermes/import-job'
import { bundleForHermes, runOnHermes, whyNoHermes } from '@/scripts/hermes/run'

const CHAPTERS = [
  {
    title: 'Chapter 1',
    lines: [
      'The miller didn’t see Mr. Pell’s geese—they had left the café.',
      '“Is that a heron?” asked Mrs. Pell. She rose and picked a rose.',
    ],
  },
  {
    title: 'Chapter 2',
    lines: ['The leaves fell on the moss-heavy gate, and I saw 12 lanterns.'],
  },
]
const TEXT = CHAPTERS.flatMap(({ title, lines }) => [title, ...lines]).join(
  '\n\n',
)
const PDF = {
  pages: CHAPTERS.map(({ title, lines }) => [title, '', ...lines]),
  bookmarks: CHAPTERS.map(({ title }, index) => ({ title, page: index + 1 })),
}

const encode = (text: string, encoding: BufferEncoding) =>
  new Uint8Array(Buffer.from(text, encoding))

const BOOKS = {
  'utf-8.txt': encode(TEXT, 'utf8'),
  'utf-16.txt': encode(`\ufeff${TEXT}`, 'utf16le'),
  'windows-1252.txt': encode(
    TEXT.replace(/’/g, '\x92').replace(/—/g, '\x97').replace(/[“”]/g, '"'),
    'latin1',
  ),
  'book.epub': makeEpub({
    files: CHAPTERS.map(({ title, lines }) => ({
      title,
      head: '<style>.unseen { display: none }</style>',
      body: `<h1>${title}</h1><p class="unseen">No.</p><p>${lines.join('</p><p>')}</p>`,
    })),
  }),
  'book.pdf': makePdf(PDF),
}
const FILES = {
  ...BOOKS,
  'locked.pdf': makePdf({ ...PDF, lock: 'password' }),
  'cut-short.epub': BOOKS['book.epub'].slice(0, 300),
}

const obstacle = whyNoHermes()
if (obstacle) console.warn(`Skipping the imports on Hermes: ${obstacle}.`)
const describeIfRunnable = obstacle ? describe.skip : describe

describeIfRunnable("on the phone's engine", () => {
  let onHermes: Imported
  let onNode: Imported

  beforeAll(async () => {
    const bundle = await bundleForHermes('scripts/hermes/import-job.ts')
    onHermes = (await runOnHermes<Imported>(bundle, FILES)).output
    onNode = await importFiles(FILES)
  })

  test.each(Object.keys(BOOKS))('Hermes imports %s as Node does', (name) => {
    expect(onHermes[name]).toMatchObject({
      analysis: { tokenCounts: [19, 12] },
    })
    expect(onHermes[name]).toEqual(onNode[name])
  })

  test.each([
    ['locked.pdf', 'password'],
    ['cut-short.epub', 'corrupt'],
  ])('both engines refuse %s', (name, failure) => {
    expect([onHermes[name], onNode[name]]).toEqual([failure, failure])
  })
})
