/** The card processor refused a request, or did not answer (`httpStatus` is then null). */
export class PaymentProcessorError extends Error {
  constructor(message, { httpStatus = null, cause } = {}) {
    super(message, { cause });
    this.name = "PaymentProcessorError";
    this.httpStatus = httpStatus;
  }
}
