import { type ChildProcess, spawn } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD, type ServiceContext, startService } from './startService';

/** Copies the package into `directory`, and points its system paths there. */
function spawnServer(
  packageDirectory: string,
  directory: string,
  { url, connection, runSql }: ServiceContext,
): ChildProcess {
  const readPackageFile = (path: string): string =>
    readFileSync(join(packageDirectory, path), 'utf8');
  runSql(readPackageFile('usr/share/tt-rss/schema/ttrss_schema_pgsql.sql'));

  const documentRoot = join(directory, 'site');
  const configPath = join(documentRoot, 'tt-rss/config.php');
  cpSync(join(packageDirectory, 'usr/share/tt-rss/www'), join(documentRoot, 'tt-rss'), {
    recursive: true,
    verbatimSymlinks: true,
  });
  // The package reaches Debian's PHP libraries through relative links.
  symlinkSync('/usr/share/php', join(directory, 'php'));
  symlinkSync('/usr/share/phpqrcode', join(directory, 'phpqrcode'));

  const { host, port, user, password, dbname } = connection;
  const databaseSettings = `$dbtype = 'pgsql'; $dbserver = '${host}'; $dbport = '${port}';
    $dbuser = '${user}'; $dbpass = '${password}'; $dbname = '${dbname}';`;
  const config = readPackageFile('etc/tt-rss/config.php')
    .replace("include_once('/etc/tt-rss/database.php');", () => databaseSettings)
    .replace('%SELF_URL_PATH', `${url}/tt-rss/`)
    .replace("'CHECK_FOR_UPDATES', true", "'CHECK_FOR_UPDATES', false")
    .replace(/\/var\/(lib|cache)\/tt-rss/g, directory);
  unlinkSync(configPath);
  writeFileSync(configPath, config);
  return spawn('php', ['-S', new URL(url).host, '-t', documentRoot], { stdio: 'ignore' });
}

/** Serves Debian's package, unpacked at `TT_RSS_DIRECTORY`, under `/tt-rss` on loopback. */
export async function startTinyTinyRss() {
  const packageDirectory = process.env.TT_RSS_DIRECTORY;
  if (!packageDirectory) throw new Error('Set TT_RSS_DIRECTORY to an unpacked tt-rss package');
  const directory = mkdtempSync(join(tmpdir(), 'earshot-tt-rss-'));
  const { url, runSql, stop } = await startService('/tt-rss/api/', (context) =>
    spawnServer(packageDirectory, directory, context),
  );

  function createUser() {
    const username = `user${randomBytes(4).toString('hex')}`;
    const passwordHash = createHash('sha1').update(PASSWORD).digest('hex');
    const userId = runSql(`insert into ttrss_users (login, pwd_hash)
      values ('${username}', 'SHA1:${passwordHash}') returning id`);
    runSql(`insert into ttrss_user_prefs (owner_uid, pref_name, value)
      values (${userId}, 'ENABLE_API_ACCESS', 'true')`);

    /** Inserts the unread "Story 1" to "Story N", because the server fetches no loopback feed. */
    function addFeed(articleCount: number): string {
      const feedId = runSql(`insert into ttrss_feeds (owner_uid, title, feed_url)
        values (${userId}, 'Harbor Post', '${url}/feeds/' || gen_random_uuid()) returning id`);
      runSql(`with entries as (
          insert into ttrss_entries
            (title, guid, link, content, content_hash, updated, date_entered, date_updated)
          select 'Story ' || n, gen_random_uuid(), '${url}/stories/${feedId}/' || n,
            'The ferry left on time.', '', now() - n * interval '61 seconds', now(), now()
          from generate_series(1, ${articleCount}) as n returning id)
        insert into ttrss_user_entries (ref_id, uuid, feed_id, owner_uid, tag_cache, label_cache)
        select id, '', ${feedId}, ${userId}, '', '{"no-labels":1}' from entries`);
      return feedId;
    }

    return { username, userId, addFeed };
  }

  return {
    url,
    runSql,
    createUser,
    stop: () => stop().finally(() => rmSync(directory, { recursive: true })),
  };
}
