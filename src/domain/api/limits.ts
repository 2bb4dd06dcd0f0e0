const KIB = 1024;
const MIB = 1024 * KIB;

/** The body of any request other than a push. */
export const MAX_BODY_BYTES = 64 * KIB;

/** A record's size is the UTF-8 length of its JSON, envelope included. */
export const MAX_RECORD_BYTES = 256 * KIB;
export const MAX_RECORD_DEPTH = 32;
export const MAX_RECORD_ID_LENGTH = 400;

export const MAX_PUSH_RECORD_COUNT = 1000;
export const MAX_PUSH_BODY_BYTES = 2 * MIB;

export const MAX_PULL_RECORD_COUNT = 2000;
export const MAX_PULL_RECORD_BYTES = 3 * MIB;

/** The total size of the winners in one push reply. */
export const MAX_WINNER_BYTES = 16 * MIB;

/** Tombstones count towards both account limits. */
export const MAX_ACCOUNT_RECORD_COUNT = 1_000_000;
export const MAX_ACCOUNT_BYTES = 512 * MIB;

/** Friends plus sent requests. Received requests have a separate limit of the same size. */
export const MAX_FRIENDSHIP_COUNT = 100;
