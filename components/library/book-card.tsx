import { View } from 'react-native'

import { RebuildProgress } from '@/components/book/rebuild-progress'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Chevron } from '@/components/ui/row'
import { spokenAs, Tappable } from '@/components/ui/tappable'
import { Caption, Headword, Label } from '@/components/ui/text'
import { bookCopy, describeDistance } from '@/constants/copy/book'
import { libraryCopy } from '@/constants/copy/library'
import type { Book } from '@/services/storage/records'
import type { Coverage } from '@/services/study/coverage'

import { BookCover } from './book-cover'

type Props = {
  book: Book
  status: keyof typeof libraryCopy.status
  /** Absent while it is being measured. */
  coverage?: Coverage
  rebuildPercent?: number
  shortcuts: ButtonProps[]
  onOpen: () => void
}

export function BookCard(props: Props) {
  const { book, status, coverage, rebuildPercent, shortcuts, onOpen } = props
  const ready = status === 'ready'
  const broken = status === 'failed' || status === 'damaged'
  const state = `${book.format.toUpperCase()}・${libraryCopy.status[status]}`
  const figures = coverage
    ? [bookCopy.coverageOf(coverage.percent), describeDistance(coverage)]
    : []
  const [percent = bookCopy.coverage, wordsLeft] = figures
  return (
    <Card testID='book-card'>
      {/* Outside the button, whose name would otherwise have to start with the initial. */}
      <View className='absolute left-4 top-4'>
        <BookCover book={book} />
      </View>
      <Tappable
        label={spokenAs([book.title, book.author, state, ...figures])}
        className='gap-3'
        disabled={!ready}
        onPress={onOpen}>
        <View className='min-h-[68px] flex-row items-center gap-3 pl-[60px]'>
          <View className='flex-1 gap-0.5'>
            <Headword numberOfLines={3} className='leading-snug'>
              {book.title}
            </Headword>
            {book.author ? (
              <Caption numberOfLines={1}>{book.author}</Caption>
            ) : null}
            <Caption className={broken ? 'text-red-600' : undefined}>
              {state}
            </Caption>
          </View>
          {ready && <Chevron />}
        </View>
        {rebuildPercent !== undefined && (
          <RebuildProgress percent={rebuildPercent} />
        )}
        {ready && rebuildPercent === undefined && (
          <View className='gap-1.5'>
            <View className='flex-row flex-wrap items-baseline justify-between gap-x-2'>
              <Label className='font-semibold'>{percent}</Label>
              <Caption className='font-medium text-blue-700'>
                {wordsLeft}
              </Caption>
            </View>
            <ProgressBar
              label={bookCopy.coverage}
              share={(coverage?.percent ?? 0) / 100}
              className='h-1.5 rounded-full'
            />
          </View>
        )}
      </Tappable>
      {shortcuts.length > 0 && (
        <View className='flex-row flex-wrap gap-2'>
          {shortcuts.map((shortcut) => (
            <Button
              key={shortcut.label}
              small
              tone='tinted'
              className='grow'
              {...shortcut}
            />
          ))}
        </View>
      )}
    </Card>
  )
}
