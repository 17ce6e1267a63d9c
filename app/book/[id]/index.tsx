import { View } from 'react-native'

import { ChapterRow } from '@/components/book/chapter-row'
import { CoverageCard } from '@/components/book/coverage-card'
import { CurrentChapterCard } from '@/components/book/current-chapter-card'
import { LevelOffer } from '@/components/level/level-offer'
import { ButtonPair } from '@/components/ui/button-pair'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconButton } from '@/components/ui/icon-button'
import { List } from '@/components/ui/list'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { Section } from '@/components/ui/section'
import { Caption, SectionTitle } from '@/components/ui/text'
import { bookCopy, unitOf } from '@/constants/copy/book'
import { expressionsCopy } from '@/constants/copy/expressions'
import { ROUTES } from '@/constants/routes'
import { useBookDeletion } from '@/hooks/use-book-deletion'
import { useBookDetail } from '@/hooks/use-book-detail'
import { useLevelOffer } from '@/hooks/use-level-offer'
import { goBack, goTo, goToLibrary } from '@/utils/navigation.helpers'

export default function BookDetailScreen() {
  const { book, chapters, outlook, ...detail } = useBookDetail()
  const deletion = useBookDeletion(goToLibrary)
  const offer = useLevelOffer()
  const { id, currentChapterIndex } = book
  const unit = unitOf(book)

  const overview = (
    <View className='gap-3 p-4 pb-2'>
      <CoverageCard {...outlook} />
      {offer && <LevelOffer {...offer} />}
      <CurrentChapterCard
        unit={unit}
        title={chapters[currentChapterIndex].title}
        preview={detail.otherPreview}
        onChange={() => goTo(ROUTES.currentChapter(id))}
      />
      <Section>
        {detail.unknownExpressions > 0 && (
          <Row
            icon='link'
            title={expressionsCopy.title}
            detail={expressionsCopy.inBook(detail.unknownExpressions)}
            onPress={() => goTo(ROUTES.preview(id, undefined, 'expressions'))}
          />
        )}
        <Row
          icon='help-circle'
          title={bookCopy.unrecognised}
          onPress={() => goTo(ROUTES.unrecognised(id))}
        />
        <Row
          icon='edit-2'
          title={bookCopy.editDetails}
          onPress={() => goTo(ROUTES.details(id))}
        />
      </Section>
      <SectionTitle className='mt-2'>
        {bookCopy.chapters(unit, chapters.length)}
      </SectionTitle>
      {book.division === 'parts' && <Caption>{bookCopy.partsNote}</Caption>}
    </View>
  )
  return (
    <Screen
      grouped
      title={book.title}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon='search'
            label={bookCopy.search}
            onPress={() => goTo(ROUTES.search(id))}
          />
          <IconButton
            icon='trash-2'
            label={bookCopy.deleteBook}
            onPress={() => deletion.askToDelete(book)}
          />
        </>
      }
      footer={
        <ButtonPair
          secondary={{
            label: bookCopy.studyWhole,
            onPress: () => goTo(ROUTES.preview(id)),
          }}
          primary={detail.mainAction}
        />
      }>
      <List
        data={chapters}
        keyExtractor={({ index }) => `${index}`}
        ListHeaderComponent={overview}
        renderItem={({ item }) => (
          <ChapterRow
            chapter={item}
            target={outlook.target}
            badge={
              item.index === currentChapterIndex
                ? bookCopy.current(unit)
                : undefined
            }
            onPress={() => detail.openChapter(item.index)}
          />
        )}
      />
      <ConfirmDialog question={detail.spoilerWarning ?? deletion.question} />
    </Screen>
  )
}
