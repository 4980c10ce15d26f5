import { z } from 'zod';

const best = z.object({ best: z.int().min(0), achievedAt: z.iso.datetime() });

export const bestsSchema = z.object({ dodger: best.optional(), bricks: best.optional() });

export type GameName = keyof z.infer<typeof bestsSchema>;
