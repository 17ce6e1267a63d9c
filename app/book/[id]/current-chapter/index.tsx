import { List, ListNote } from '@/components/ui/list'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { bookCopy, chapterLabel, unitOf } from '@/constants/copy/book'
import { useCurrentChapter } from '@/hooks/use-current-chapter'
import { goBack } from '@/utils/navigation.helpers'

const ROWS_ABOVE_CURRENT = 2

export default function CurrentChapterScreen() {
  const { book, chapters, choose } = useCurrentChapter()
  const unit = unitOf(book)
  return (
    <Screen title={bookCopy.setCurrent(unit)} onBack={goBack}>
      <ListNote text={bookCopy.setCurrentHint(unit)} />
      <List
        data={chapters}
        keyExtractor={({ id }) => id}
        initialScrollIndex={Math.max(
          0,
          book.currentChapterIndex - ROWS_ABOVE_CURRENT,
        )}
        renderItem={({ item: { index, title } }) => (
          <Row
            title={chapterLabel(title)}
            chosen={index === book.currentChapterIndex}
            onPress={() => choose(index)}
          />
        )}
      />
    </Screen>
  )
}
