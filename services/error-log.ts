/**
 * A message may quote its input, which here is a book. So only these words of
 * it are kept, with identifiers and numbers; together they still name the fault.
 */
const ERROR_WORDS = new Set(
  `a access allocate allocation an argument array assignment bad been buffer by
  byte bytes call callable cannot can't caused character closed convert corrupt
  could create data database decode defined delete denied device directory disk
  does doesn't eacces eio encoding end enoent enospc eof error exceeded exception
  exist exists expected failed failure file for found full function get has
  header in index input instance invalid io is iterable json key large left
  length load malformed maximum memory method missing module must native no not
  null number object of offset on open operation out overflow parse path pdf
  permission permitted properties property quota range read reading rejected
  remove resolve set size space stack store stream string structure such
  supported tag the to token too transaction type unable undefined unexpected
  unknown unsupported valid value write xml zip`.split(/\s+/),
)
const IDENTIFIER = /^\W*(?:\d+|[\w.]*(?:[a-z][A-Z]|\w_\w)[\w.]*|'\w+')\W*$/
const STACK_FRAME = /^\s*(?:at |\S*@).*:\d+\)?$/
const MOST_FRAMES = 12
const MOST_CAUSES = 4
const LONGEST_MESSAGE = 400

const isSafe = (word: string) =>
  IDENTIFIER.test(word) ||
  ERROR_WORDS.has(word.toLowerCase().replace(/^\W+|\W+$/g, ''))

const withoutBookText = (message: string) =>
  message
    .slice(0, LONGEST_MESSAGE)
    .split(/\s+/)
    .map((word) => (isSafe(word) ? word : '…'))
    .join(' ')
    .replace(/…( …)+/g, '…')

/** Hermes throws on the stack of an object that only inherits from an Error, as pdf.js's do. */
function stackOf(error: unknown) {
  try {
    return `${Object(error).stack}`
  } catch {
    return ''
  }
}

function describe(error: unknown, causesLeft: number): string[] {
  // Not `instanceof`: a DOMException or a library's own class may be no Error.
  const { name, message, code, cause } = Object(error)
  const said = `${message ?? error}`
  const frames = stackOf(error)
    .replace(said, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MOST_FRAMES)
  const kind = [name ?? typeof error, code].filter(Boolean).join(' ')
  const causes =
    cause === undefined || causesLeft === 0
      ? []
      : ['caused by', ...describe(cause, causesLeft - 1)]
  return [`${kind}: ${withoutBookText(said)}`, ...frames, ...causes]
}

let keep: (entry: string) => void = () => {}

/** Until this is called, as in `analyze`, nothing is kept. */
export function keepErrorsWith(sink: typeof keep) {
  keep = sink
}

/** Notes an error and its causes on the device. `task` is a fixed phrase. */
export function logError(task: string, error: unknown) {
  const heading = `${new Date().toISOString()} Could not ${task}`
  keep([heading, ...describe(error, MOST_CAUSES)].join('\n'))
}
