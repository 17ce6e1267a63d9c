import * as v from 'valibot'

/** What a whole book showed about its capitalised words. */
export const bookNamesSchema = v.object({
  /** Those that it also uses as words. */
  words: v.array(v.string()),
})

export type BookNames = v.InferOutput<typeof bookNamesSchema>
