import { z } from 'zod';

/** What the character has said before, so that it does not repeat itself. */
export const alreadySaidSchema = z.object({
  lastStoryId: z.string().nullable(),
  triviaQuestions: z.array(z.string()),
  lastGreetingDay: z.string().nullable(),
  silentSwitchTip: z.boolean(),
});

export const NOTHING_SAID: z.infer<typeof alreadySaidSchema> = {
  lastStoryId: null,
  triviaQuestions: [],
  lastGreetingDay: null,
  silentSwitchTip: false,
};
