import type { Schema } from '@/utils/api/types';

export type ChatRequest = Schema<'ChatRequest'>;
export type ChatMessage = Schema<'ChatMessage'>;
export type ChatReply = Schema<'ChatReply'>;
export type ChatCard = ChatMessage['cards'][number];
export type Suggestion = Schema<'Suggestion'>;
export type Tool = Suggestion['tool'];

/** One row of the conversation. */
export type ChatEntry =
  | { kind: 'request'; id: string; text: string; createdAt?: string }
  | { kind: 'reply'; id: string; message: ChatMessage; isLatest: boolean; createdAt: string }
  | { kind: 'typing' | 'greeting'; id: string; createdAt?: undefined };
