import type { Id } from '@wagelight/core/id';
import type { Client, Task } from '@wagelight/core/work/client';

export type ClientRoutes = {
  Clients: undefined;
  Client: { clientId: Id };
  /** `then` says what to do with the new client's clock. */
  NewClient: { then?: 'show' | 'start' };
  EditClient: { client: Client };
  /** With `forClock`, the clock switches to the task, or will start on it. */
  NewTask: { clientId: Id; forClock?: 'running' | 'ready' };
  EditTask: { task: Task };
};
