import type { SqlDriver } from '@wagelight/record/sql/driver';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { takeTurns } from './turns';

/** Info.plist puts it in Application Support. Changing either would strand the user's record. */
const FILE_NAME = 'wagelight.sqlite';

const inTurn = takeTurns();
let current: NitroSQLiteConnection | null = null;

function connect(): NitroSQLiteConnection {
  try {
    return open({ name: FILE_NAME });
  } catch (error) {
    // A native connection outlives a reload of the JavaScript that opened it.
    if (!String(error).includes('already open')) throw error;
    NitroSQLite.native.close(FILE_NAME);
    return open({ name: FILE_NAME });
  }
}

async function disconnect(connection: NitroSQLiteConnection): Promise<void> {
  if (connection !== current) return;
  current = null;
  // The library refuses to close while a statement is running or waiting.
  await Promise.allSettled([connection.executeAsync('SELECT 1')]);
  connection.close();
}

/** The record sends its own BEGIN and COMMIT: the library would not roll back a failed commit. */
function driverOver(connection: NitroSQLiteConnection): SqlDriver {
  return {
    async execute(sql, params) {
      // The library finds connections by name, so a closed one would reach its successor.
      if (connection !== current) throw new Error('The database is closed');
      return (await connection.executeAsync(sql, [...params])).rows._array;
    },
    close: () => inTurn(() => disconnect(connection)),
  };
}

/** The library allows one connection to a file, so opening again closes the one before. */
export function openDatabase(): Promise<SqlDriver> {
  return inTurn(async () => {
    if (current) await disconnect(current);
    current = connect();
    return driverOver(current);
  });
}
