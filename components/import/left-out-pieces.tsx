import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Caption, Label, SectionTitle } from '@/components/ui/text'
import { importCopy } from '@/constants/copy/import'
import type { LeftOutPiece } from '@/services/formats/book-text'

type Props = {
  pieces: LeftOutPiece[]
  putBack: string[]
  moving?: string
  onMove: (title: string) => void
}

/** None of a piece's text is shown, since it may give away the ending. */
export function LeftOutPieces({ pieces, putBack, moving, onMove }: Props) {
  if (pieces.length === 0) return null
  return (
    <Card>
      <SectionTitle>{importCopy.leftOut}</SectionTitle>
      <Caption>{importCopy.leftOutReason}</Caption>
      {pieces.map((piece) => {
        const { title, words } = piece
        const isPutBack = putBack.includes(title)
        const action = isPutBack ? importCopy.takeOut : importCopy.putBack
        return (
          <View
            key={title}
            testID='left-out-piece'
            className='flex-row items-center gap-3 border-t border-slate-200 pt-3'>
            <View className='flex-1'>
              <Label numberOfLines={2}>{title}</Label>
              <Caption className={isPutBack ? 'text-green-700' : undefined}>
                {importCopy.pieceLength(piece)}
                {isPutBack && `・${importCopy.isPutBack}`}
              </Caption>
            </View>
            {words > 0 && (
              <Button
                small
                label={moving === title ? importCopy.moving : action}
                tone={isPutBack ? 'secondary' : 'tinted'}
                className='min-w-24'
                disabled={moving !== undefined}
                onPress={() => onMove(title)}
              />
            )}
          </View>
        )
      })}
    </Card>
  )
}
