import type { ClientHoldings } from '@wagelight/core/copies/clientHoldings';
import type { Id } from '@wagelight/core/id';
import { SECOND, type Instant } from '@wagelight/core/time/instant';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { onlyRow } from './onlyRow';

/** What would go with a client. */
export function readClientHoldings(db: Db, id: Id, now: Instant): Promise<ClientHoldings> {
  const sittings = sql`SELECT id FROM sittings WHERE clientId = ${id}`;
  return onlyRow(
    db,
    sql<ClientHoldings>`SELECT
      (SELECT count(*) FROM (${sittings})) AS sittings,
      (SELECT count(*) FROM (${sittings} AND "end" IS NULL)) AS running,
      (SELECT total(max(0, ifnull("end", ${now}) - start)) / ${SECOND}
        FROM segments WHERE sittingId IN (${sittings})) AS seconds,
      (SELECT count(*) FROM notes WHERE sittingId IN (${sittings})) AS notes,
      (SELECT count(*) FROM paychecks WHERE clientId = ${id}) AS paychecks,
      (SELECT count(*) FROM reports WHERE clientId = ${id}
        OR id IN (SELECT reportId FROM reportedMonths WHERE instr(lines, ${id}))) AS reports`,
  );
}
