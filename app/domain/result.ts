/** The outcome of an operation that can refuse its input. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };
