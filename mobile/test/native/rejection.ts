/** What JavaScript receives when native code calls `reject(code, message, …)`. */
export const rejection = (code, message = code) => Object.assign(new Error(message), { code });
