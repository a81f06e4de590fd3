/** Where the preview listens. Other machines cannot reach it. */
export const ADDRESS = { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173) };
