import { z } from 'zod';

import { exportQualitySchema } from './project';

/** A missing or invalid field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
    introSeen: z.boolean().catch(false),
    defaultQuality: exportQualitySchema.catch('medium'),
    lastAppVersion: z.string().catch(''),
    guideMode: z.enum(['off', 'outline', 'ghost']).catch('outline'),
    ghostOpacity: z.number().min(0).max(1).catch(0.4),
});

export type Settings = z.infer<typeof settingsSchema>;
