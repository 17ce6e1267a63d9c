import { useEffect, useState } from 'react'

/** The last value loaded, which stays until a new `load` resolves. A failure goes to the crash screen. */
export function useLoaded<Value>(load: () => Promise<Value>) {
  const [loaded, setLoaded] = useState<{ value?: Value; error?: unknown }>({})
  useEffect(() => {
    let wanted = true
    load().then(
      (value) => wanted && setLoaded({ value }),
      (error: unknown) => wanted && setLoaded({ error }),
    )
    return () => {
      wanted = false
    }
  }, [load])
  if ('error' in loaded) throw loaded.error
  return loaded.value
}
