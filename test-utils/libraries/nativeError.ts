/** Returns the error that JavaScript receives when a native module rejects with `code`. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native call rejected with ${code}`), {
    code,
  });
}
