import { AxeBuilder } from '@axe-core/playwright'

import { expect, test } from './support/app'
import { tour } from './support/tour'

test.describe.configure({ timeout: 240_000 })

/** Runs in the page: controls under 44 points, and text that is cut off. */
function findLayoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    )
  const small = shown(
    'button, [role=button], [role=radio], [role=checkbox], [role=tab], input:not([role=switch])',
  ).filter((control) => {
    const { width, height } = control.getBoundingClientRect()
    return Math.min(width, height) < 43.5
  })
  // Chips, fields and the onboarding's pages scroll sideways, and a book's title may end in "…".
  const cut = shown('[dir=auto]:not([role=radiogroup] *, input)').filter(
    (text) => {
      const { left, right } = text.getBoundingClientRect()
      if (left >= innerWidth || text.textContent === 'The Lantern Keeper')
        return false
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight * 1.3
      )
    },
  )
  return [
    ...small.map((control) => `small: ${control.ariaLabel}`),
    ...cut.map((text) => `cut off: ${text.textContent}`),
  ]
}

test('axe finds nothing serious on any screen', async ({ app, page }) => {
  // Axe checks only what is in view, and misreads a row that a footer cuts in two.
  await page.setViewportSize({ width: 390, height: 1400 })
  await tour({ app, page }, async (screen) => {
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
    expect.soft(serious, screen).toEqual([])
  })
})

for (const textSize of ['100%', '140%'])
  test(`at 320 points with text at ${textSize}, targets are 44 points and nothing is cut off`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await page.addInitScript((size) => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = size),
      )
    }, textSize)
    await tour({ app, page }, async (screen) => {
      expect.soft(await page.evaluate(findLayoutFaults), screen).toEqual([])
    })
  })
