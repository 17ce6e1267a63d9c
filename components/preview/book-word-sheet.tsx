import { Button } from '@/components/ui/button'
import type { WordCardProps } from '@/components/word/word-card'
import { WordSheet } from '@/components/word/word-sheet'
import { previewCopy } from '@/constants/copy/study'

type Props = WordCardProps & { onMarkAsName?: () => void; onClose: () => void }

export function BookWordSheet({ onMarkAsName, ...sheet }: Props) {
  return (
    <WordSheet {...sheet}>
      {onMarkAsName && (
        <Button
          label={previewCopy.markAsName}
          tone='tinted'
          className='mt-2'
          onPress={onMarkAsName}
        />
      )}
    </WordSheet>
  )
}
