/** An error that the user is told about. Views word it from its code and values. */
export class UserError extends Error {
  constructor(code, values = {}) {
    super(code, { cause: values.cause });
    this.code = code;
    this.values = values;
  }
}

/** For a promise's `catch`: makes whatever failed an error with this code. */
export const failAs = (code) => (cause) => {
  throw new UserError(code, { cause });
};
