import os from 'node:os';

const MAX_PORT = 65_535;

/** Connects as `psql` does: as the system user, on Linux through the socket with peer authentication. */
function getDefaultDatabaseUrl() {
  const host = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
  const { username } = os.userInfo();
  return `postgresql://${encodeURIComponent(username)}@${encodeURIComponent(host)}/mingtang`;
}

function readInteger(environment, name, { defaultValue, min, max }) {
  const value = Number(environment[name] || defaultValue);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(
      `${name} must be an integer in [${min}, ${max}], received "${environment[name]}"`,
    );
  }
  return value;
}

export function readDatabaseUrl(environment) {
  return environment.DATABASE_URL || getDefaultDatabaseUrl();
}

export function readConfig(environment) {
  return {
    databaseUrl: readDatabaseUrl(environment),
    host: environment.HOST || '0.0.0.0',
    port: readInteger(environment, 'PORT', { defaultValue: 3000, min: 0, max: MAX_PORT }),
    // The default admits a class of 60 behind one address, each reconnecting with 10 queued items.
    rateLimitPerMinute: readInteger(environment, 'RATE_LIMIT_PER_MINUTE', {
      defaultValue: 600,
      min: 1,
      max: 1_000_000,
    }),
    trustedProxies: environment.TRUSTED_PROXIES || false,
  };
}
