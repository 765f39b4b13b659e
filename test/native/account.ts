import type { Session, User } from "@sidejudge/core";

/** An onboarded lifter's sign-in. */
export function sessionOf(changes: Partial<User> = {}): Session {
  return {
    accessToken: "access-token",
    refreshToken: "refresh-token",
    user: {
      id: "5b0f6c52-6a0e-4a53-9d53-0d1a3c5e7f01",
      email: "lifter@example.com",
      onboarded: true,
      hasPassword: true,
      displayName: "Test Lifter",
      avatarUrl: null,
      sex: "male",
      bodyweightKg: 83,
      heightCm: null,
      unit: "kg",
      country: "DE",
      town: null,
      gymId: null,
      gym: null,
      isModerator: false,
      autoSaveToLibrary: true,
      alerts: { follow: true, reaction: true, comment: true, analysis: true, verification: true },
      createdAt: "2027-01-04T10:00:00Z",
      ...changes,
    },
  };
}
