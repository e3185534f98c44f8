// Has drizzle-kit write the next migration, then bundles them all for the app. Arguments go to drizzle-kit.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

process.chdir('apps/mobile');
execSync(['drizzle-kit generate --config drizzle.config.mjs', ...process.argv.slice(2)].join(' '), {
  stdio: 'inherit',
});

const migrations = readdirSync('drizzle')
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) =>
    readFileSync(`drizzle/${name}`, 'utf8')
      .split('--> statement-breakpoint')
      .map((statement) => statement.trim()),
  );
writeFileSync('src/data/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
