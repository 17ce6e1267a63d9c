/** Runs in the page: stores `entries`, then gives the values under `prefix`. */
async function inDatabase({ entries, prefix }) {
  const settled = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result)),
    )
  const opening = indexedDB.open('book-vocabulary-builder')
  opening.onupgradeneeded = () => opening.result.createObjectStore('records')
  const database = await settled(opening)
  const records = database
    .transaction('records', 'readwrite')
    .objectStore('records')
  for (const [key, json] of JSON.parse(entries)) records.put(json, key)
  const values = await settled(
    records.getAll(IDBKeyRange.bound(`${prefix}/`, `${prefix}/\uffff`)),
  )
  await new Promise((resolve) => (records.transaction.oncomplete = resolve))
  database.close()
  return values.map((value) =>
    typeof value === 'string' ? JSON.parse(value) : 'bytes',
  )
}

/** A store's records, as the browser holds them. */
export const stored = (page, store) =>
  page.evaluate(inDatabase, { entries: '[]', prefix: store })

/** Stores records by `store/key`, from a page of the same origin that does not run the app. */
export async function seed(page, records) {
  await page.goto('/metadata.json')
  const entries = Object.entries(records).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ])
  await page.evaluate(inDatabase, { entries: JSON.stringify(entries) })
}
