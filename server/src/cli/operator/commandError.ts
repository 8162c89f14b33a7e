/** A failure that the operator can correct. Only its message is printed. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}
