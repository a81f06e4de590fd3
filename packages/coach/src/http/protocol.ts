import type { z } from 'zod';
import type { CoachMessage } from '../client';

/** Ample for the short answers that the coach is told to give. */
export const ANSWER_TOKENS = 1024;
/** Thinking shares the limit, and running out of it leaves an empty answer that is still billed. */
export const ANSWER_AND_THINKING_TOKENS = 4096;

/** All that differs between one provider's API and the other's. */
export interface Protocol {
  chatPath: string;
  modelsPath: string;
  headers: Record<string, string>;
  chatBody: (model: string, messages: readonly CoachMessage[]) => object;
  reply: z.ZodType<{ text: string; cutShort: boolean; refused: boolean }>;
  /** Reads the provider's list of models into the small ones in service, best first. */
  smallModels: z.ZodType<string[]>;
}
