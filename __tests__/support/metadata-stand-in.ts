import { Offline } from '@/services/import/metadata-lookup'

export const EMMA = {
  title: 'Emma',
  author: 'Jane Austen',
  isbn: '9780141439587',
}

const ANSWERS = {
  record: async () => EMMA,
  empty: async () => undefined,
  offline: () => Promise.reject(new Offline()),
  silent: () => new Promise(() => {}),
}

export const metadataStandIn = (answer) => ({ find: jest.fn(ANSWERS[answer]) })
