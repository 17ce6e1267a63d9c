import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

/** Parses each line of a folder's text files. An error names its file and line. */
export function readWritten<Entry extends { lemma: string }>(
  folder: string,
  parse: (line: string) => Entry,
): Entry[] {
  const entries = new Map<string, Entry>()
  const problems: string[] = []
  const names = readdirSync(folder).filter((name) => name.endsWith('.txt'))
  for (const path of names.sort().map((name) => join(folder, name)))
    readFileSync(path, 'utf8')
      .split(/\r?\n/)
      .forEach((line, index) => {
        if (line === '') return
        try {
          const entry = parse(line)
          if (entries.has(entry.lemma))
            throw new Error(`Two entries for ${entry.lemma}`)
          entries.set(entry.lemma, entry)
        } catch (error) {
          problems.push(`${path}:${index + 1}: ${(error as Error).message}`)
        }
      })
  if (problems.length > 0) throw new Error(problems.join('\n'))
  return [...entries.values()]
}

export function parseLevel(level: string) {
  if (!/^[1-8]$/.test(level)) throw new Error('Want a level from 1 to 8')
  return Number(level)
}
