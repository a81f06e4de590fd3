import { Refusal } from '@wagelight/core/refusal';
import { cleanName, isSameName } from '@wagelight/core/text';
import type { Client } from '@wagelight/core/work/client';

/** Scenarios and reports refer to a client by its name. */
export function clientNamed(clients: readonly Client[], name: string): Client {
  const wanted = cleanName(name);
  const client = clients.find(each => isSameName(each.name, wanted));
  if (client) return client;
  const known = clients.map(each => `"${each.name}"`).join(', ') || 'none';
  throw new Refusal(`No client is named "${wanted}". The scenario has ${known}.`);
}
