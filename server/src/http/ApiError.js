/** An expected refusal, sent to the client as `{ code, message }` with `statusCode`. */
export class ApiError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.name = "ApiError";
    this.statusCode = statusCode;
    this.code = code;
  }
}
