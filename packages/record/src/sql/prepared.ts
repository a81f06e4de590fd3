import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './database';

/** A placeholder for each parameter, by name. */
export type Slots<Params> = { [Name in keyof Params]: RawBuilder<Params[Name]> };

class Slot {
  constructor(readonly name: string | symbol) {}
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A statement that is built once and run with different parameters. Without a JIT, as on the
 * phone, building one takes longer than running it.
 */
export function prepared<Row, Params = object>(
  build: (db: Db, slot: Slots<Params>) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, params) => {
    compiled ??= build(db, slots as Slots<Params>).compile();
    const parameters = compiled.parameters.map(value =>
      value instanceof Slot ? params[value.name as keyof Params] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
