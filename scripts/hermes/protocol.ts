/** A module's default export that can run on either engine. Both ends are JSON, or bytes. */
export type Job<Input, Output> = (input: Input) => Promise<Output>

const RESULT_MARK = 'RESULT '

/** The command-line Hermes reads no files, so bytes travel as a Latin-1 string. */
export const packInput = (input: unknown) =>
  JSON.stringify(input, (_key, value: unknown) =>
    value instanceof Uint8Array
      ? { latin1: Buffer.from(value).toString('latin1') }
      : value,
  )

function unpackBytes(_key: string, value: { latin1?: string } | null) {
  const text = value?.latin1
  if (text === undefined) return value
  const bytes = new Uint8Array(text.length)
  for (let i = 0; i < bytes.length; i++) bytes[i] = text.charCodeAt(i)
  return bytes
}

export function answer<Input, Output>(
  job: Job<Input, Output>,
  packedInput: string,
  print: (line: string) => void,
) {
  job(JSON.parse(packedInput, unpackBytes)).then(
    (output) => print(RESULT_MARK + JSON.stringify(output)),
    (error: Error) => print(error.stack ?? `${error}`),
  )
}

/** Hermes exits with 0 on a rejected or a stuck promise, so a result is required. */
export function readAnswer<Output>(printed: string): Output {
  const line = printed.split('\n').find((line) => line.startsWith(RESULT_MARK))
  if (line === undefined) throw new Error(`The job gave no result.\n${printed}`)
  return JSON.parse(line.slice(RESULT_MARK.length))
}
