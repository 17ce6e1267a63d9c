import { DetailsFields } from '@/components/import/details-fields'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { bookCopy } from '@/constants/copy/book'
import { useDetailsForm } from '@/hooks/use-details-form'
import { useOpenBook } from '@/hooks/use-open-book'
import { goBack } from '@/utils/navigation.helpers'

export default function BookDetailsScreen() {
  const form = useDetailsForm(useOpenBook().book, goBack)
  return (
    <Screen
      grouped
      title={bookCopy.editDetails}
      onBack={goBack}
      footer={
        <Button
          label={bookCopy.saveDetails}
          disabled={!form.valid}
          onPress={form.save}
        />
      }>
      <ScrollBody>
        <DetailsFields {...form} />
      </ScrollBody>
    </Screen>
  )
}
