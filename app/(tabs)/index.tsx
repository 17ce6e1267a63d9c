import { View } from 'react-native'

import { BookCard } from '@/components/library/book-card'
import { SwipeToDelete } from '@/components/library/swipe-to-delete'
import { TodayStrip } from '@/components/library/today-strip'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { List } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { commonCopy } from '@/constants/copy/common'
import { libraryCopy } from '@/constants/copy/library'
import { ROUTES } from '@/constants/routes'
import { useBookCard } from '@/hooks/use-book-card'
import { useBookDeletion } from '@/hooks/use-book-deletion'
import { useBookPicker } from '@/hooks/use-book-picker'
import { useLibrary } from '@/hooks/use-library'
import type { Book } from '@/services/storage/records'
import { goTo } from '@/utils/navigation.helpers'

/** Each card measures its own book, so that only those on screen are measured. */
function ShelvedBook({ book, onDelete }: { book: Book; onDelete: () => void }) {
  const card = useBookCard(book, onDelete)
  return (
    <View className='px-4 py-1.5'>
      <SwipeToDelete onDelete={onDelete}>
        <BookCard book={book} {...card} />
      </SwipeToDelete>
    </View>
  )
}

export default function LibraryScreen() {
  const { books, ...today } = useLibrary()
  const { question, askToDelete } = useBookDeletion()
  const importBook = { label: libraryCopy.import, onPress: useBookPicker() }
  return (
    <Screen
      grouped
      inTabs
      title={commonCopy.tabs.library}
      actions={
        books.length > 0 && <IconButton tinted icon='plus' {...importBook} />
      }>
      <TodayStrip {...today} onReview={() => goTo(ROUTES.review)} />
      {books.length === 0 ? (
        <Notice
          icon='book-open'
          title={libraryCopy.empty}
          body={libraryCopy.emptyHint}
          action={importBook}
        />
      ) : (
        <List
          data={books}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={null}
          contentContainerStyle={{ paddingVertical: 10 }}
          renderItem={({ item }) => (
            // The key keeps a recycled row from showing another book's figures.
            <ShelvedBook
              key={item.id}
              book={item}
              onDelete={() => askToDelete(item)}
            />
          )}
        />
      )}
      <ConfirmDialog question={question} />
    </Screen>
  )
}
