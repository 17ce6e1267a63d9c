import * as v from 'valibot'

import { type Disk, isBackedUp, type StoreName } from './disk'

/** A record to store as JSON; undefined removes it. */
export type Change = { store: StoreName; key: string; value: unknown }

const JOURNAL = 'commit'
const JournalSchema = v.array(
  v.object({
    store: v.custom<StoreName>((name) => typeof name === 'string'),
    key: v.string(),
    before: v.optional(v.string()),
  }),
)
type Journal = v.InferOutput<typeof JournalSchema>

function parse<Value>(schema: v.GenericSchema<Value>, json: string) {
  try {
    return v.parse(schema, JSON.parse(json))
  } catch {
    return undefined
  }
}

/** Checked records and all-or-nothing changes, over a disk that has neither. */
export function openDatabase(disk: Disk, onDamage: () => void) {
  let needsRollback = true

  async function setAside(store: StoreName, key: string, json: string) {
    onDamage()
    try {
      await disk.write(
        isBackedUp(store) ? 'damaged-progress' : 'damaged-books',
        `${store}/${key}`,
        json,
      )
      await disk.write(store, key, undefined)
    } catch {
      // On a full disk it stays where it is, and the rest still opens.
    }
  }

  async function get<Value>(
    store: StoreName,
    key: string,
    schema: v.GenericSchema<Value>,
  ) {
    const json = await disk.read(store, key)
    if (json === undefined) return undefined
    const value = parse(schema, json)
    if (value === undefined) await setAside(store, key, json)
    return value
  }

  async function getAll<Value>(
    store: StoreName,
    schema: v.GenericSchema<Value>,
  ) {
    const records = new Map<string, Value>()
    const stored = await disk.readAll(store)
    for (let i = 0; i < stored.length; i++) {
      const key = stored[i][0]
      const value = parse(schema, stored[i][1])
      if (value === undefined) await setAside(store, key, stored[i][1])
      else records.set(key, value)
    }
    return records
  }

  const put = ({ store, key, value }: Change) =>
    disk.write(store, key, JSON.stringify(value))

  /** Undoes a commit that was cut off or failed. */
  async function rollBack() {
    if (!needsRollback) return
    const journal = await get('journal', JOURNAL, JournalSchema)
    if (journal) {
      for (const { store, key, before } of journal)
        if ((await disk.read(store, key)) !== before)
          await disk.write(store, key, before)
      await disk.write('journal', JOURNAL, undefined)
    }
    needsRollback = false
  }

  /** MMKV has no transactions, so the old values are journalled first. */
  async function commit(changes: Change[]) {
    await rollBack()
    if (changes.length === 1) return put(changes[0])

    const journal: Journal = []
    for (const { store, key } of changes)
      journal.push({ store, key, before: await disk.read(store, key) })
    try {
      await put({ store: 'journal', key: JOURNAL, value: journal })
      for (const change of changes) await put(change)
      await disk.write('journal', JOURNAL, undefined)
    } catch (error) {
      // If this fails too, the next commit or launch tries again.
      needsRollback = true
      await rollBack()
      throw error
    }
  }

  return { disk, get, getAll, put, commit, rollBack }
}

export type Database = ReturnType<typeof openDatabase>
