const SLAB_BYTES = 0x20000
const ALIGNMENT = Int32Array.BYTES_PER_ELEMENT

let slab = new ArrayBuffer(0)
let used = 0

/** Zeroed room for typed arrays. A buffer is slow to get, so sentences share one. */
export function allocate(bytes: number) {
  if (bytes > SLAB_BYTES) return { buffer: new ArrayBuffer(bytes), start: 0 }
  if (used + bytes > slab.byteLength) {
    slab = new ArrayBuffer(SLAB_BYTES)
    used = 0
  }
  const start = used
  used += Math.ceil(bytes / ALIGNMENT) * ALIGNMENT
  return { buffer: slab, start }
}
