/** A release that changes a stored value's shape must migrate the keys of the previous version. */
const VERSION = 'v1';

export const DEVICE_ID_KEY = `${VERSION}/deviceId`;
export const SIGNED_IN_USER_KEY = `${VERSION}/signedInUser`;
export const PREFERENCES_KEY = `${VERSION}/preferences`;
export const CLOCK_OFFSET_KEY = `${VERSION}/clockOffset`;

/** The queue survives sign-out. */
export function getQueuePrefix(userId: string): string {
  return `${VERSION}/users/${userId}/queue/`;
}

/** Sign-out deletes everything under this prefix. */
export function getCachePrefix(userId: string): string {
  return `${VERSION}/users/${userId}/cache/`;
}

export function getQueryCacheKey(userId: string): string {
  return `${getCachePrefix(userId)}queries`;
}

export function getAttendeeCachePrefix(userId: string, eventId?: string): string {
  return `${getCachePrefix(userId)}events/${eventId ? `${eventId}/` : ''}`;
}
