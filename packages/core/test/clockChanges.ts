/** A zone, and a day on which its clocks do something awkward. */
export const CLOCK_CHANGES = [
  ['America/New_York', '2026-11-01'],
  ['America/New_York', '2027-03-14'],
  // Midnight is skipped, and the hour before it comes twice.
  ['America/Santiago', '2023-09-03'],
  ['America/Santiago', '2024-04-07'],
  // Midnight is skipped, and comes twice.
  ['America/Havana', '2024-03-10'],
  ['America/Havana', '2024-11-03'],
  // The clocks move by half an hour.
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
  // The whole day is skipped.
  ['Pacific/Apia', '2011-12-30'],
  // From +5:30 to +5:45, at midnight.
  ['Asia/Kathmandu', '1986-01-01'],
];
