/** A `catch` handler that turns one native error code into a value, and rethrows the rest. */
export function ifCode<Value>(code: string, value: Value): (error: unknown) => Value {
  return error => {
    if (typeof error === 'object' && error !== null && 'code' in error && error.code === code) {
      return value;
    }
    throw error;
  };
}
