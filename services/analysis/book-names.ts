import * as v from 'valibot'

const spellings = v.array(v.string())

/** What a whole book showed about its capitalised words, in lower case. */
export const bookNamesSchema = v.object({
  /** Never in lower case: Marwick. */
  name: spellings,
  /** Never in lower case, and only where any word has a capital. */
  opener: spellings,
  /** A word too, but a name when capitalised: Reed. */
  mostlyName: spellings,
  /** Capitalised after an article: the Hatter. */
  role: spellings,
  word: spellings,
})

export type BookNames = v.InferOutput<typeof bookNamesSchema>
export type Verdict = keyof BookNames

export const noNames = (): BookNames => ({
  name: [],
  opener: [],
  mostlyName: [],
  role: [],
  word: [],
})

const indexes = new WeakMap<BookNames, Map<string, Verdict>>()

/** Undefined if the book never capitalises the spelling. */
export function verdictIn(names: BookNames, spelling: string) {
  let index = indexes.get(names)
  if (index === undefined) {
    indexes.set(names, (index = new Map()))
    for (const verdict of Object.keys(names) as Verdict[])
      for (const listed of names[verdict]) index.set(listed, verdict)
  }
  return index.get(spelling)
}
