import type { Checkpoint } from '@/services/pacing'

/** An await per item would cost more than the work on most items. */
const ITEMS_PER_STEP = 200

/** A `forEach` that lets the screen breathe. */
export async function inSteps<Item>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await checkpoint(start / items.length)
    items
      .slice(start, start + ITEMS_PER_STEP)
      .forEach((item, offset) => visit(item, start + offset))
  }
}
