import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { TextField } from '@/components/ui/text-field'
import { bookCopy } from '@/constants/copy/book'
import { importCopy } from '@/constants/copy/import'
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
        <TextField
          label={importCopy.titleField}
          value={form.typed.title}
          error={form.valid ? undefined : importCopy.titleMissing}
          onChange={(title) => form.edit({ title })}
        />
        <TextField
          label={importCopy.authorField}
          value={form.typed.author ?? ''}
          onChange={(author) => form.edit({ author })}
        />
      </ScrollBody>
    </Screen>
  )
}
