/** A problem that whoever ran the command can mend. It is printed without a stack trace. */
export class OperatorError extends Error {
  /** Says what could not be done, and then the reason that `cause` gives. */
  static from(cause: unknown, failure: string): OperatorError {
    const { message, code } = cause as NodeJS.ErrnoException;
    return new OperatorError(`${failure}: ${message || code}`, { cause });
  }
}
