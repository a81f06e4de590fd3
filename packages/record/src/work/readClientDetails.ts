import type { Id } from '@wagelight/core/id';
import type { Client, Task } from '@wagelight/core/work/client';
import type { Db } from '../sql/database';
import { readClient } from './readClients';
import { readTasks } from './tasks';

export interface ClientDetails {
  client: Client;
  tasks: Task[];
}

/** Null once the client has been deleted. */
export async function readClientDetails(db: Db, id: Id): Promise<ClientDetails | null> {
  const client = await readClient(db, id);
  return client && { client, tasks: await readTasks(db, id) };
}
