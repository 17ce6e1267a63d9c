// Run by limits.test.ts in a process of its own. Prints one outcome a line.
import { failureOf } from './helpers'
import { OVERSIZED } from './oversized-files'

async function main() {
  for (const [what, , build] of OVERSIZED)
    console.log(`${what}: ${(await failureOf(build())) ?? 'read'}`)
}

void main()
