import { expect, test } from './support/app'

test('acceptance 1: after the level check, the Library is empty and offers an import', async ({
  app,
}) => {
  await app.onboard()
  await expect(app.text('本を取り込んでください')).toBeVisible()
  await expect(app.button('本を取り込む')).toBeVisible()
})
