/** What the `fleet-tyres` command says to an operator. */
export const cli = {
  setting: {
    port: 'must be a whole number from 0 to 65535',
    host: 'must be an IP address or a host name, with no port',
    databaseUrl: 'must be a postgres:// URL. Leave it unset for SQLite',
    smtpUrl: 'must be an smtp:// or smtps:// URL',
    mailFrom: 'must be an address, such as tyres@example.com or "Tyres <tyres@example.com>"',
    publicUrl: 'must be an address with no path, such as https://tyres.example.com',
    unreadable: 'names a file that cannot be read: {{path}}',
    keyMismatch: 'and TLS_CERT must be a PEM private key and its certificate',
    trustProxy: "must list the proxy's IP addresses or ranges, such as 10.0.0.2,10.1.0.0/16",
    rateLimit: 'must be a whole number above 0',
    neededWith: 'must be set together with {{other}}',
    unencrypted:
      'HOST is {{host}}, which other machines can reach, and the traffic would not be encrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy in front of this server does TLS.',
    portTaken: 'PORT {{port}} is in use. Stop what is using it, or set another PORT.',
    portForbidden: 'PORT {{port}} needs privileges that this user lacks. Set a PORT above 1023.',
    hostAbsent: 'HOST {{host}} is not an address of this machine.',
    databaseTls:
      'DATABASE_URL could not be opened with verified TLS: {{reason}}. Add ?sslrootcert=FILE for a private certificate authority, or ?sslmode=disable to connect without encryption.',
    cannotOpen: '{{setting}} could not be opened: {{reason}}',
  },

  help: `Usage: fleet-tyres COMMAND

Commands:
{{commands}}

Settings, read from the environment:
  PORT, HOST             Where to listen (8080, 127.0.0.1)
  DATA_DIR               The database, photos and unsent mail (./data)
  DATABASE_URL           A postgres:// URL, in place of SQLite
  SMTP_URL, MAIL_FROM    The mail server. Without one, mail is written to DATA_DIR/mail.
  PUBLIC_URL             This server's address, for links in mail
  TLS_CERT, TLS_KEY      PEM files. These or TRUST_PROXY are needed beyond loopback.
  TRUST_PROXY            The addresses of a proxy that does TLS
  RATE_LIMIT_PER_MINUTE  Data calls for each user (3000)`,
  summary: {
    demo: 'Serves a sample fleet on loopback, from DATA_DIR/demo, and prints each sign-in code',
    serve: 'Serves real data',
    'create-org': 'Makes an organisation, its "Main depot" and its first manager',
    code: 'Prints a sign-in code for that person',
    backup: 'Copies the SQLite database and the photos to DIR, which must be new or empty',
    restore: 'Loads the backup in DIR into an empty DATA_DIR, and an empty DATABASE_URL if that is set',
    'new-epoch': 'Signs everyone out, and makes every phone pull afresh and resend. Run it after pg_restore.',
  },
  usage: '{{problem}}\nUsage: fleet-tyres {{usage}}',
  unknownCommand: 'There is no command "{{name}}". Run "fleet-tyres help" for the list.',
  missingArgument: '{{name}} is missing.',
  extraArgument: '"{{value}}" is one argument too many. Put quotes around a value that has spaces.',

  noDatabase: 'There is no database in {{dataDir}}. Set DATA_DIR, or start with "fleet-tyres create-org".',
  created: 'Made "{{name}}". {{email}} can now sign in as its manager.',
  unknownPerson: 'Nobody has the address {{email}}. A manager adds people in the portal.',
  newEpoch:
    'Everyone is signed out. Once signed in, each phone will pull afresh and send again what this database lacks.\nRemovals and erasures since the backup are undone, so managers are mailed to check People.',

  listening: 'Fleet Tyre Inspection is listening on {{address}}',
  noMailServer: 'SMTP_URL is not set, so mail, sign-in codes included, is written to {{folder}}',
  notBuilt: '{{path}} is not served, because it has not been built. Run "npm run build".',
  demo: {
    making: 'Making the sample fleet…',
    ready: `
Fleet Tyre Inspection is running with a sample fleet.

  Phone app    {{address}}/app/
  Portal       {{address}}/portal/

Sign in with one of these. Each code is printed here when it is requested.

{{accounts}}

Ctrl-C stops it. To start afresh, delete {{dataDir}}
`,
    code: 'Sign-in code for {{email}}: {{code}}',
  },

  backup: {
    postgres: 'DATABASE_URL is set. PostgreSQL has its own tools for this: see "Backup" in docs/running.md.',
    notEmpty: '{{folder}} is not empty. Give a new or empty folder.',
    insidePhotos: '{{folder}} is inside the photo folder. Give a folder outside it.',
    done_one: 'Backed up the database and {{count}} photo to {{folder}}',
    done_other: 'Backed up the database and {{count}} photos to {{folder}}',
    notABackup: '{{folder}} holds no finished backup.',
    damaged: 'The database in {{folder}} is damaged. Nothing was restored.',
    wouldOverwrite:
      '{{dataDir}} already holds data, which a restore never overwrites. Stop the server and move that folder away, or set another DATA_DIR.',
    restored: 'Restored to {{dataDir}}.',
    restoredToPostgres: 'Restored to PostgreSQL, with the photos in {{dataDir}}.',
    databaseInUse:
      'The database at DATABASE_URL already holds data, which a restore never overwrites. Give an empty one.',
    missing_one:
      '{{count}} photo is missing or damaged. A phone that still has it can send it again:\n{{names}}',
    missing_other:
      '{{count}} photos are missing or damaged. A phone that still has one can send it again:\n{{names}}',
  },
} as const;
