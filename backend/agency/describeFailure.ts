const causesByErrorCode: Record<string, string> = {
  ENOENT: 'no such file or folder',
  ENOTDIR: 'no such file or folder',
  EACCES: 'permission denied',
  EPERM: 'permission denied',
  EISDIR: 'this is a folder, not a file',
  EBUSY: 'another program has the file open',
};

/** One line, never a stack trace. */
export function describeFailure(error: unknown): string {
  // Node reports a host with several addresses, such as localhost, as one error for each.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const { code = '', path } = error as NodeJS.ErrnoException;
  const cause = causesByErrorCode[code];
  return path && cause ? `${path}: ${cause}.` : error.message;
}
