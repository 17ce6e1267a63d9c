import * as v from 'valibot'

import { logError } from '@/services/error-log'

import { type Disk, isBackedUp, type StoreName, withDiskFailures } from './disk'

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
  } catch (error) {
    logError('make sense of a stored record', error)
    return undefined
  }
}

/** Checked records and all-or-nothing changes, over a disk that may have neither. */
export function openDatabase(device: Disk, onDamage: () => void) {
  const disk = withDiskFailures(device)
  let needsRollback = true

  const put = ({ store, key, value }: Change) =>
    disk.write(store, key, JSON.stringify(value))

  /** Keeps a copy of a damaged record, and puts the change's value in its place. */
  async function setAside(change: Change, json: string) {
    onDamage()
    try {
      await disk.write(
        isBackedUp(change.store) ? 'damaged-progress' : 'damaged-books',
        `${change.store}/${change.key}`,
        json,
      )
      await put(change)
    } catch (error) {
      // On a full disk it stays where it is, and the rest still opens.
      logError('set a damaged record aside', error)
    }
  }

  /** Leaves a damaged record where it is, unreported: for one that can be made again. */
  async function peek<Value>(
    store: StoreName,
    key: string,
    schema: v.GenericSchema<Value>,
  ) {
    const json = await disk.read(store, key)
    return json === undefined ? undefined : parse(schema, json)
  }

  /** `mend` saves what it can of a damaged record that is still an object. */
  async function get<Value>(
    store: StoreName,
    key: string,
    schema: v.GenericSchema<Value>,
    mend?: (damaged: object) => Value,
  ) {
    const json = await disk.read(store, key)
    if (json === undefined) return undefined
    const sound = parse(schema, json)
    if (sound !== undefined) return sound
    const damaged = mend && parse(v.looseObject({}), json)
    const value = damaged && mend(damaged)
    await setAside({ store, key, value }, json)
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
      if (value === undefined)
        await setAside({ store, key, value }, stored[i][1])
      else records.set(key, value)
    }
    return records
  }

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

  const tryRollBack = () =>
    rollBack().catch((error: unknown) => logError('undo a change', error))

  async function commit(changes: Change[]) {
    await rollBack()
    if (changes.length === 1) return put(changes[0])
    if (disk.writeTogether)
      return disk.writeTogether(
        changes.map(({ store, key, value }) => ({
          store,
          key,
          json: JSON.stringify(value),
        })),
      )

    // MMKV has no transactions, so the old values are journalled first.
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
      await tryRollBack()
      throw error
    }
  }

  return { disk, peek, get, getAll, put, commit, rollBack, tryRollBack }
}

export type Database = ReturnType<typeof openDatabase>
