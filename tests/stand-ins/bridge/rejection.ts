/** What a plugin's `call.reject(message, code)` sends. */
export class Rejection extends Error {
  constructor(message, code) {
    super(message);
    this.code = code;
  }
}
