import type { RefusalBody } from '@vpr/shared/core';

/** A request or command that we decline on purpose. The message is shown to the person as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  toBody(): RefusalBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}
