/** A failure that the clerk can fix. The command prints `message`, then one line per detail. */
export class AgencyError extends Error {
  constructor(
    message: string,
    readonly details: string[] = [],
  ) {
    super(message);
  }
}
