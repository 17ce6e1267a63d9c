type Message = { chunk?: { items?: unknown[] } }
type Listener = (event: { data: Message }) => void

/**
 * Joins pdf.js to its "worker" on one thread. Its built-in port uses
 * structuredClone, and Expo's throws on pdf.js's options and would copy the
 * whole file byte by byte.
 */
export function createInProcessPort() {
  const listeners = new Set<Listener>()
  return {
    postMessage(message: Message) {
      // The worker empties and refills its list of text items after sending it.
      const { chunk } = message
      const data = chunk?.items
        ? { ...message, chunk: { ...chunk, items: [...chunk.items] } }
        : message
      void Promise.resolve().then(() =>
        listeners.forEach((listener) => listener({ data })),
      )
    },
    addEventListener(_type: string, listener: Listener) {
      listeners.add(listener)
    },
    removeEventListener(_type: string, listener: Listener) {
      listeners.delete(listener)
    },
  }
}
