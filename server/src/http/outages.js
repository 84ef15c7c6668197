import { ServiceUnavailableException } from '@nestjs/common';
import { E_TIMEOUT } from 'async-mutex';
import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

// The SQLSTATE classes connection exception, invalid authorization, insufficient resources, operator
// intervention and system error; then a database that is missing, closed to connections or read-only.
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|53|57|58|3D000|55000|25006)/;
// pg gives these errors no code.
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .* is not queryable)/;
// PostgreSQL is the only peer to which a request connects.
const CONNECT_SYSCALLS = ['connect', 'getaddrinfo'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
// The media directory holds the only files that a request opens.
const FILE_ERROR_CODES = [
  'EACCES',
  'EDQUOT',
  'EIO',
  'ENOENT',
  'ENOSPC',
  'ENOTDIR',
  'EPERM',
  'EROFS',
  'ESTALE',
];

function isDatabaseOutage(error) {
  return (
    OUTAGE_SQLSTATE_PATTERN.test(error.code) ||
    LOST_CONNECTION_PATTERN.test(error.message) ||
    CONNECT_SYSCALLS.includes(error.syscall) ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    // From enqueuePush, when the team's earlier pushes do not end.
    error === E_TIMEOUT ||
    // TypeORM releases a transaction's connection when it is lost between two statements.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}

/** Returns the 503 for an `error` that the database or the media directory caused, or null. */
export function toOutageException(error) {
  if (isDatabaseOutage(error)) {
    return new ServiceUnavailableException('The database is unavailable; retry later', {
      errorCode: 'database_unavailable',
    });
  }
  if (FILE_ERROR_CODES.includes(error.code)) {
    return new ServiceUnavailableException(
      `The media directory is unavailable (${error.code}); retry later`,
      { errorCode: 'media_unavailable' },
    );
  }
  return null;
}
