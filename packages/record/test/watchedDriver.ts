import { openNodeDatabase } from '../../../dev/node/sqliteDriver';

/** Real SQLite that shows each statement to `driver.watch` first. A throw there fails the statement. */
export function watchedDriver() {
  const real = openNodeDatabase();
  const driver = {
    watch: null,
    close: real.close,
    async execute(sql, params) {
      driver.watch?.(sql, params);
      return real.execute(sql, params);
    },
  };
  return driver;
}
