/** Part of every key, so that a release with another format never misreads this one. */
const FORMAT_VERSION = 'v1';

/** The signed-in account. It identifies the user on a start without network. */
export const ACCOUNT_KEY = `${FORMAT_VERSION}/account`;

export interface UserKeys {
  /** The prefix of all the keys below. */
  prefix: string;
  outboxPrefix: string;
  sourcesPrefix: string;
  entriesPrefix: string;
  pullState: string;
  userValues: string;
}

export function getUserKeys(userId: string): UserKeys {
  const prefix = `${FORMAT_VERSION}/users/${userId}/`;
  return {
    prefix,
    outboxPrefix: `${prefix}outbox/`,
    sourcesPrefix: `${prefix}sources/`,
    entriesPrefix: `${prefix}entries/`,
    pullState: `${prefix}pullState`,
    userValues: `${prefix}values`,
  };
}
