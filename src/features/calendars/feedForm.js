import { z } from 'zod';

export const feedSchema = z.object({
  url: z
    .string()
    .trim()
    .regex(
      /^(https?|webcal):\/\/\S+$/i,
      'Paste the whole address. It starts with https:// or webcal://.',
    ),
});
