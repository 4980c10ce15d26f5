import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { unlessAborted } from '@/lib/async';
import type { Saved } from '@/lib/saved';
import { MINUTE_MS, within } from '@/lib/time';

const UNANSWERED_MS = 2 * MINUTE_MS;

const rule = z.enum(['ask', 'always']);
export const consentRulesSchema = z.object({ chat: rule, vision: rule, search: rule });

type ConsentRules = z.infer<typeof consentRulesSchema>;
export const ALWAYS_ASK: ConsentRules = { chat: 'ask', vision: 'ask', search: 'ask' };

/** Everything that would leave the phone. */
export type CloudRequest =
  { type: 'chat' | 'search'; text: string } | { type: 'vision'; stillUri: string };

type Choice = 'once' | 'always' | 'cancel';

export interface ConsentQuestion {
  request: CloudRequest;
  answer(choice: Choice): void;
}

export function createConsent(rules: Saved<ConsentRules>) {
  /** What the consent sheet is showing. */
  const question = createStore<ConsentQuestion | undefined>(() => undefined);

  return {
    question,

    /** Anything but a tap on Send or Always allow is a no: an interruption, or no answer at all. */
    async obtain(request: CloudRequest, signal: AbortSignal): Promise<boolean> {
      if (rules.getState()[request.type] === 'always') return true;
      const chosen = new Promise<Choice>((answer) => question.setState({ request, answer }, true));
      const choice = await within(UNANSWERED_MS, unlessAborted(signal, chosen)).catch(
        () => 'cancel',
      );
      question.setState(undefined, true);
      if (choice === 'always') rules.update((before) => ({ ...before, [request.type]: 'always' }));
      return choice !== 'cancel';
    },
  };
}

export type Consent = ReturnType<typeof createConsent>;
