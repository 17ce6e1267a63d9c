import type { Checkpoint } from '@/services/pacing'

/** An await per item would cost more than the work on most items. */
const WORK_PER_STEP = 200

/** A `forEach` that lets the screen breathe. A paragraph is one unit of work. */
export async function inSteps<Item>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  visit: (item: Item, index: number) => void,
  workOf: (item: Item) => number = () => 1,
): Promise<void> {
  let next = 0
  function step() {
    for (let work = 0; work < WORK_PER_STEP && next < items.length; next++) {
      work += workOf(items[next])
      visit(items[next], next)
    }
  }
  while (next < items.length) {
    await checkpoint(next / items.length)
    step()
  }
}
