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
  },
} as const;
