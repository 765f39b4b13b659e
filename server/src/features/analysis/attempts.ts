/**
 * How often a job on a video runs. Work that breaks is costly and likely to break again, so it is
 * given up on soon. An outage of the store or the database is waited out, for about ten minutes.
 */
export const MAX_ATTEMPTS = { work: 3, outage: 40 };
