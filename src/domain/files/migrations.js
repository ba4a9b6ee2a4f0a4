// One chain of migrations serves stored records, backup files and cloud backups.

/**
 * MIGRATIONS[n - 1] turns version n's `{ events, seasons, clubPlayers }` into version n + 1's.
 * A new field with a default needs a step too, even one that changes nothing: only records from an
 * older version go through the schema, which fills defaults.
 */
const MIGRATIONS = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const migrate = (contents, version, migrations = MIGRATIONS) =>
  migrations.slice(version - 1).reduce((older, step) => step(older), contents);
