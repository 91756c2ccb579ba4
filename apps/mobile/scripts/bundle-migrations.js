// An app cannot list a folder at run time, so the SQL files are gathered into one importable file.
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { readMigrationFiles } = require('drizzle-orm/migrator');

const migrationsFolder = join(__dirname, '../migrations');
const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''));
writeFileSync(join(migrationsFolder, 'bundle.json'), `${JSON.stringify(scripts, null, 2)}\n`);
