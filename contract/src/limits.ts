/** Every limit that a member can meet. The app explains them; the server enforces them. */
export const LIMITS = {
  adultAge: 18,
  maleMarriageAge: 21,
  oldestAge: 120,

  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  codeResendSeconds: 30,
  codesPerHour: 5,
  underageLockHours: 24,
  idleDays: 90,

  contacts: 10_000,
  newContactsPerWindow: 15_000,
  newContactsWindowDays: 30,
  maxDegree: 3,

  nameLength: 80,
  termLength: 80,
  detailLength: 120,
  aboutLength: 1000,
  minHeightCm: 90,
  maxHeightCm: 250,
  photos: 6,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 64_000_000,

  noteLength: 500,
  interestsPerDay: 20,
  introductionsPerDay: 20,
  brokerRequestsPerDay: 20,
  representationsPerDay: 50,
  approachDays: 30,
  declineRestDays: 90,

  messageLength: 2000,
  messagesPerMinute: 60,
  reportLength: 1000,
  reportsPerDay: 20,
  blocks: 10_000,
  invitesPerDay: 100,

  matchPoints: 500,
  pendingPointsDays: 14,
  repeatMatchDays: 90,
  referralPoints: 50,
  referralsPerMonth: 20,
  erasureDays: 30,

  pageSize: 20,
  maxPageSize: 100,
} as const;

/** Raised whenever the wording of the marriage-only pledge changes. */
export const PLEDGE_VERSION = 1;
