export const COACH_PROVIDERS = ['anthropic', 'openai'] as const;

export type CoachProvider = (typeof COACH_PROVIDERS)[number];
