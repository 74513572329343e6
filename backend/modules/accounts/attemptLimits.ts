/** At most `maxCount` attempts with the same `key` in one window. */
export interface AttemptLimit {
  key: string[];
  maxCount: number;
}

/**
 * A reset is the way in when strangers have used up an email's password guesses, so its limit takes
 * 500 IP addresses to reach. That many guesses hit a ten-digit code once in two million windows.
 */
const maxGuessesPerEmail = { password: 50, resetCode: 5000 };

// Each list starts with its narrowest limit. An attempt that one limit refuses is not counted by
// the later ones, so one client cannot exhaust the allowance of an account or a shared IP address.

export function getGuessLimits(
  secretKind: keyof typeof maxGuessesPerEmail,
  email: string,
  ipAddress: string,
): AttemptLimit[] {
  return [
    { key: [secretKind, email, ipAddress], maxCount: 10 },
    { key: [secretKind, email], maxCount: maxGuessesPerEmail[secretKind] },
    { key: [secretKind, ipAddress], maxCount: 1000 },
  ];
}

export function getSignUpLimits(ipAddress: string): AttemptLimit[] {
  return [{ key: ['signUp', ipAddress], maxCount: 1000 }];
}

export function getResetMailLimits(email: string, ipAddress: string): AttemptLimit[] {
  return [
    { key: ['resetMail', email, ipAddress], maxCount: 3 },
    { key: ['resetMail', email], maxCount: 9 },
    { key: ['resetMail', ipAddress], maxCount: 300 },
  ];
}

export function getLinkClaimLimits(userId: string, customerIdKey: string): AttemptLimit[] {
  return [
    { key: ['linkClaimByUser', userId], maxCount: 5 },
    { key: ['linkClaimByRecord', customerIdKey], maxCount: 15 },
  ];
}

export function getSignedInGuessLimits(
  secretKind: 'password' | 'linkCode',
  userId: string,
): AttemptLimit[] {
  return [{ key: [secretKind, userId], maxCount: 5 }];
}

/** Each registration sends a mail, so registering and cancelling in a loop must be bounded. */
export function getCourseRegistrationLimits(userId: string): AttemptLimit[] {
  return [{ key: ['courseRegistration', userId], maxCount: 60 }];
}
