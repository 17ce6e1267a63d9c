import { prepareBook } from '@/services/import/prepare-book'
import { uninterrupted } from '@/services/pacing'

const prepare = (text: string) =>
  prepareBook(new Uint8Array(Buffer.from(text)), 'book.txt', uninterrupted)

it('sees through invisible characters, ligatures and loose accents', async () => {
  const prepared = await prepare(
    'the lan\u00adtern’s \ufb02ame\u2060—_never_ the well\u2011known caf\u00e9,\u00a0the cafe\u0301.',
  )
  const lemmas = prepared.ok ? prepared.value.analysis.lemmas : []
  expect(
    Object.fromEntries(
      lemmas.map(({ lemma, countTotal }) => [lemma, countTotal]),
    ),
  ).toEqual({
    the: 3,
    lantern: 1,
    flame: 1,
    never: 1,
    'well-known': 1,
    cafe: 2,
  })
})

it.each([
  'Le meunier alluma une lanterne et descendit vers la rivière, où un héron attendait dans les roseaux.',
  'Der Müller zündete eine Laterne an und ging zum Fluss hinunter, wo ein Reiher im Schilf stand.',
])('refuses a book that is not in English: %s', async (text) => {
  expect(await prepare(text)).toEqual({ ok: false, failure: 'no-english' })
})
