export type PhonePlatform = 'android' | 'ios';

export interface Base64Codec {
  toByteArray(text: string): Uint8Array;
  fromByteArray(bytes: Uint8Array): string;
}

/** Whether `error` is a native module's rejection with `code`. */
export const hasErrorCode = (error: unknown, code: string) =>
  typeof error === 'object' && error !== null && 'code' in error && error.code === code;

/** For native calls that have failure paths on which they never settle. */
export function rejectAfterTimeout<Result>(operation: Promise<Result>, timeoutMs: number, operationName: string) {
  return new Promise<Result>((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
