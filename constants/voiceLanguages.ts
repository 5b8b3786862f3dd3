/** The assistant understands English only, so the choice is between accents. */
export const VOICE_LANGUAGES = [
  'en-AU',
  'en-NZ',
  'en-GB',
  'en-IE',
  'en-IN',
  'en-PH',
  'en-SG',
  'en-ZA',
  'en-US',
] as const;

export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];
