import { Badge } from '@/components/ui/badge'
import { commonCopy } from '@/constants/copy/common'
import type { WordState } from '@/services/storage/records'

const TONES = {
  new: 'gray',
  learning: 'amber',
  review: 'blue',
  known: 'green',
} as const

export function StateBadge({ state }: { state: WordState }) {
  return <Badge text={commonCopy.states[state]} tone={TONES[state]} />
}
