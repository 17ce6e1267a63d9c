import type { BookText } from '@/services/formats/book-text'
import { readBook } from '@/services/formats/read-book'
import { uninterrupted } from '@/services/pacing'

type File = string | Uint8Array

export const bytesOf = (file: File, encoding: BufferEncoding = 'utf8') =>
  typeof file === 'string' ? new Uint8Array(Buffer.from(file, encoding)) : file

export async function read(file: File, name = 'book.txt'): Promise<BookText> {
  const outcome = await readBook(bytesOf(file), name, uninterrupted)
  if (!outcome.ok) throw new Error(`Refused: ${outcome.failure}`)
  return outcome.value
}

export async function failureOf(file: File, name = 'book.txt') {
  const outcome = await readBook(bytesOf(file), name, uninterrupted)
  return outcome.ok ? undefined : outcome.failure
}

export const titlesOf = ({ chapters }: BookText) =>
  chapters.map(({ title }) => title)

export const leftOutOf = ({ leftOut }: BookText) =>
  leftOut.map(({ title }) => title)

export const textsOf = ({ chapters }: BookText) =>
  chapters.map(({ text }) => text)

export const textOf = async (file: File) => textsOf(await read(file)).join('\n')

/** One sentence of twenty words. */
export const sentence = (subject: string) =>
  `The ${subject} was out by the river before the sun had risen, and it did not come home until dark.`

/** One paragraph. The default length is that of a short chapter. */
export const prose = (subject: string, sentences = 40) =>
  Array(sentences).fill(sentence(subject)).join(' ')

export const paragraphs = (...texts: string[]) => texts.join('\n\n')

export const wrapped = (text: string): string[] =>
  text.match(/\S.{0,71}(?!\S)/g) ?? []

export const times = <Item>(length: number, make: (number: number) => Item) =>
  Array.from({ length }, (_, i) => make(i + 1))
