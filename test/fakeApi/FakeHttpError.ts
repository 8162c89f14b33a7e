/** Thrown by a route handler to answer with the API's error body. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    private readonly extraFields: object = {},
  ) {
    super(`${status} ${code}`);
  }

  toBody() {
    return { error: { code: this.code, message: this.message }, ...this.extraFields };
  }
}

export function assertValid(isValid: boolean) {
  if (!isValid) throw new FakeHttpError(400, 'invalid_request');
}
