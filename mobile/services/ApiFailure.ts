export type FailureKind = 'offline' | 'timeout' | 'server' | 'badReply';

/** Why a call gave no data. The message never holds a path, so it is safe to report. */
export class ApiFailure extends Error {
  override name = 'ApiFailure';

  constructor(
    readonly kind: FailureKind,
    /** The HTTP status, when the backend refused. */
    readonly status: number | null = null,
  ) {
    super(status === null ? kind : `${kind} ${status}`);
  }

  /** The backend understood and said no, so asking again soon is pointless. */
  get isFinal(): boolean {
    return this.status !== null && this.status < 500 && this.status !== 408 && this.status !== 429;
  }
}
