const MAX_REMEMBERED = 5_000

/** Caches a pure function of a short string that a book repeats many times. */
export function remembered<Result>(compute: (key: string) => Result) {
  const results = new Map<string, { result: Result }>()
  return (key: string): Result => {
    let known = results.get(key)
    if (!known) {
      if (results.size >= MAX_REMEMBERED) results.clear()
      results.set(key, (known = { result: compute(key) }))
    }
    return known.result
  }
}
