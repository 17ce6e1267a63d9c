import { lookUpDetails } from '@/services/import/metadata-lookup'

import { EMMA, metadataStandIn } from '../support/metadata-stand-in'

it('sends the title and the author, and nothing else', async () => {
  const lookup = metadataStandIn('record')
  const found = await lookUpDetails(lookup, 'emma', 'austen')
  expect(found).toEqual({ ok: true, value: EMMA })
  expect(lookup.find.mock.calls).toEqual([['emma', 'austen']])
})

it.each([
  ['offline', 'offline'],
  ['empty', 'not-available'],
])('reports an %s service as %s', async (answer, failure) => {
  expect(await lookUpDetails(metadataStandIn(answer), 'Emma')).toEqual({
    ok: false,
    failure,
  })
})

it('counts ten seconds of silence as offline', async () => {
  jest.useFakeTimers()
  const settled = jest.fn()
  void lookUpDetails(metadataStandIn('silent'), 'Emma').then(settled)
  await jest.advanceTimersByTimeAsync(9999)
  expect(settled).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(settled).toHaveBeenCalledWith({ ok: false, failure: 'offline' })
})
