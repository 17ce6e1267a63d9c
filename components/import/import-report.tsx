import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Body, Caption, SectionTitle, Title } from '@/components/ui/text'
import { bookCopy, unitOf } from '@/constants/copy/book'
import { importCopy } from '@/constants/copy/import'
import type { Book } from '@/services/storage/records'

/** What was read and what was left out, around the form for the book's details. */
export function ImportReport({
  book,
  children,
}: PropsWithChildren<{ book: Book }>) {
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
      <Card className='gap-4'>{children}</Card>
      {book.leftOut.length > 0 && (
        <Card className='gap-2'>
          <SectionTitle>{importCopy.leftOut}</SectionTitle>
          <Body className='text-gray-900'>
            {book.leftOut.map((label) => `・${label}`).join('\n')}
          </Body>
          <Caption>{importCopy.leftOutReason}</Caption>
        </Card>
      )}
    </ScrollBody>
  )
}
