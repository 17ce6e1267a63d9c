const PAGE = 4096

/** By path. As in MMKV's core, a path opened twice gives the same file. */
export const mmkvFiles = new Map()
export const mmkvFaults = { isDiskFull: false }

/**
 * Behaves as MMKV 2.4's core (Core/MMKV_IO.cpp): changes are appended, a full
 * file is rewritten in place and then grown, and no byte is ever wiped.
 */
function createFile() {
  let bytes = Buffer.alloc(PAGE)
  let used = 0
  let values = new Map()
  let lastRewritten = new Map()

  const encode = (key, value = '') => Buffer.from(`${key}=${value};`)
  const resize = (size) => (bytes = Buffer.concat([bytes], size))

  function rewrite() {
    used = 0
    values.forEach(
      (value, key) => (used += encode(key, value).copy(bytes, used)),
    )
    lastRewritten = new Map(values)
  }

  function append(key, value) {
    const entry = encode(key, value)
    if (used + entry.length > bytes.length) {
      if (mmkvFaults.isDiskFull) return false
      rewrite()
      while (used + entry.length > bytes.length) resize(bytes.length * 2)
    }
    used += entry.copy(bytes, used)
    values.delete(key)
    if (value !== undefined) values.set(key, value)
    return true
  }

  return {
    getString: (key) => values.get(key),
    getNumber: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    contains: (key) => values.has(key),
    get byteSize() {
      return used
    },
    set(key, value) {
      if (!append(key, value)) throw new Error('Failed to set value for key')
    },
    remove: (key) => values.has(key) && append(key, undefined),
    clearAll() {
      values = new Map()
      rewrite()
      resize(PAGE)
    },
    trim() {
      if (bytes.length === PAGE) return
      rewrite()
      while (bytes.length > Math.max(2 * used, PAGE)) resize(bytes.length / 2)
    },

    holds: (text) => bytes.includes(text),
    fill: () => (used = bytes.length),
    /** A bad byte after the last rewrite, which MMKV then goes back to. */
    damageEnd() {
      values = new Map(lastRewritten)
      rewrite()
    },
  }
}

export function createMMKV({ id, path = 'mmkv', recoveryStrategy }) {
  const name = `${path}/${id}`
  if (!mmkvFiles.has(name))
    mmkvFiles.set(name, Object.assign(createFile(), { recoveryStrategy }))
  return mmkvFiles.get(name)
}
