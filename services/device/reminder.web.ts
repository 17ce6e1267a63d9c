import { fail } from '@/services/outcome'

export const scheduleReminder = async () => fail('needs-phone')

export async function cancelReminder() {}
