import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Caption, Label, Title } from '@/components/ui/text'
import { bookCopy, unitOf } from '@/constants/copy/book'
import { importCopy } from '@/constants/copy/import'
import type { BookText } from '@/services/formats/book-text'
import type { Book } from '@/services/storage/records'

type Props = PropsWithChildren<{
  book: Book
  /** A book on the shelf with the same title and author. */
  namesake?: Book
  pagesWithoutText: BookText['pagesWithoutText']
}>

function Warning({ title, body }: { title: string; body: string }) {
  return (
    <Card className='gap-1 bg-amber-100'>
      <Label className='text-amber-900'>{title}</Label>
      <Caption className='text-amber-900'>{body}</Caption>
    </Card>
  )
}

/** What was read and what to know about it, above the cards that follow. */
export function ImportReport({
  book,
  namesake,
  pagesWithoutText,
  children,
}: Props) {
  return (
    <ScrollBody>
      <Card>
        <View className='flex-row items-center gap-3'>
          <Icon name='check-circle' size={28} color='green700' />
          <View className='flex-1'>
            <Title>{importCopy.done}</Title>
            <Caption>
              {importCopy.size(
                book.chapterCount,
                unitOf(book),
                book.totalTokens,
              )}
            </Caption>
          </View>
        </View>
        {book.division === 'parts' && <Caption>{bookCopy.partsNote}</Caption>}
      </Card>
      {namesake && (
        <Warning
          title={importCopy.namesake}
          body={importCopy.namesakeBody(namesake.fileName)}
        />
      )}
      {pagesWithoutText && (
        <Warning
          title={importCopy.pagesWithoutText}
          body={importCopy.pagesWithoutTextBody(
            pagesWithoutText.count,
            pagesWithoutText.of,
          )}
        />
      )}
      {children}
    </ScrollBody>
  )
}
