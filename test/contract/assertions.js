// The contract also runs on a phone, where there is no Jest.

export function expectEqual(actual, expected) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value));
  if (got !== wanted) throw new Error(`Expected ${wanted}, got ${got}`);
}

/** Expects a rejection, with this `code` where one is given. */
export async function expectFailure(promise, code) {
  const error = await promise.then(
    () => null,
    (failure) => failure,
  );
  if (!error) throw new Error(`Expected ${code ?? "a failure"}, but the call succeeded`);
  if (code && error.code !== code) throw new Error(`Expected ${code}, got "${error.message}"`);
}
