/** What a service returns: its value, or a code that the screen can explain. */
export type Outcome<Value, Failure extends string> =
  { ok: true; value: Value } | { ok: false; failure: Failure }

export const succeed = <Value>(value: Value) => ({ ok: true, value }) as const

export const fail = <Failure extends string>(failure: Failure) =>
  ({ ok: false, failure }) as const
