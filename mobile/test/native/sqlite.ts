import { openNodeDatabase } from '../../../dev/node/sqliteDriver';
import { sandbox } from './files';

export const connections = new Map();

function connectionTo(name) {
  if (!connections.has(name)) throw new Error(`${name} is not open`);
  return connections.get(name);
}

/** The library's errors carry no SQLite result code. */
function messageOnly({ message }) {
  throw new Error(message);
}

/** After react-native-nitro-sqlite's operations.cpp, on real SQLite. */
export const NitroSQLite = {
  open(name) {
    if (connections.has(name)) throw new Error(`Database ${name} is already open.`);
    connections.set(name, openNodeDatabase(`${sandbox}/Library/Application Support/${name}`));
  },
  close(name) {
    connectionTo(name).close();
    connections.delete(name);
  },
  executeAsync: async (name, sql, params = []) => ({
    results: await connectionTo(name).execute(sql, params).catch(messageOnly),
  }),
};
