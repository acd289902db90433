import { ApiError, type ApiErrorCode } from './errors';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  network_error: 'Can’t reach Pinfolk. Check your connection and try again.',
  timeout: 'Pinfolk is taking too long to answer. Try again.',
  unknown_error: FALLBACK_MESSAGE,
  photo_file_missing: 'This photo is no longer on your device. Add it again.',

  already_applied: 'That’s already done.',
  body_too_large: 'That’s too large to send. Text can be up to 1 MB and a photo up to 5 MB.',
  conflict: 'Something else changed at the same moment. Try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  invalid_request: 'Some of the details aren’t valid. Check them and try again.',
  method_not_allowed: FALLBACK_MESSAGE,
  not_found: 'We couldn’t find that.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  service_unavailable: 'Pinfolk is unavailable right now. Try again in a moment.',
  unauthenticated: 'Your session has ended. Sign in again.',

  image_too_large: 'That photo is too large. The limit is 5 MB and 50 megapixels.',
  invalid_image: 'That file isn’t a photo we can read. Choose another one.',

  email_already_confirmed: 'Your email is already confirmed.',
  email_in_use: 'An account with this email already exists.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_credentials: 'Wrong email or password',
  invalid_identity_token: 'We couldn’t verify that sign-in. Try again.',
  provider_not_configured: 'That way of signing in isn’t available. Use your email instead.',
  username_taken: 'That username is taken.',

  already_friends: 'You’re already friends.',
  friend_limit_reached: 'One of you has reached the limit of 1,000 friends.',
  friend_request_cooldown: 'You asked recently. You can ask again after 7 days.',
  friend_request_not_pending: 'That request has already been answered.',
  friend_request_pending: 'You’ve already sent them a request.',
  friendship_not_found: 'That request or friendship no longer exists.',
  not_friends: 'You’re no longer friends with this person.',
  self_friend_request: 'You can’t send a request to yourself.',
  user_not_found: 'That account no longer exists.',

  invite_expired: 'This invite has expired.',
  invite_not_found: 'We don’t know this invite code. Check it and try again.',
  invite_own: 'This is your own invite. Send it to a friend.',
  invite_used: 'This invite has already been used.',

  category_limit_reached: 'You’ve reached the limit of 50 categories of your own.',
  id_conflict: 'This couldn’t be saved. Add it again.',
  not_place_owner: 'Only the person who saved this place can do that.',
  photo_limit_reached: 'A place can have up to 6 photos.',
  photo_not_found: 'That photo has been removed.',
  place_limit_reached: 'You’ve reached the limit of 10,000 places.',
  place_not_found: 'No longer shared',
  recommendation_not_found: 'That recommendation no longer exists.',
  stale_edit: 'This place was changed more recently on another device.',
  unknown_category: 'That category no longer exists. Try again to save the place as Other.',
  unknown_photo: 'That photo has been removed.',

  no_route: 'We couldn’t find a route to this place.',
  outside_coverage: 'We have no map data for this area.',
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** Returns the text to show the user for any caught `error`. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getErrorCodeMessage(error.code) : FALLBACK_MESSAGE;
}
