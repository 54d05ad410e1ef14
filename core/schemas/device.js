import * as z from 'zod';
import { ACCENTS } from '../theme.js';

// These parse device storage, so a missing or damaged value becomes its default.

export const deviceSettingsSchema = z.object({
  widgetSuggestions: z.boolean().catch(true),
  preferNativeApp: z.boolean().catch(true),
  activeWorkspaceId: z.string().nullable().catch(null),
  colorScheme: z.enum(['system', 'light', 'dark']).catch('system'),
  accentId: z.enum(ACCENTS.map(({ id }) => id)).catch(ACCENTS[0].id),
});

export const recentSearchesSchema = z
  .array(z.object({ query: z.string(), searchedAt: z.string() }))
  .catch([]);

export const storedProfileSchema = z
  .object({
    serverUrl: z.string(),
    user: z.looseObject({ id: z.string(), email: z.string(), displayName: z.string() }),
    workspaces: z.array(z.looseObject({ id: z.string(), name: z.string() })).catch([]),
    invitations: z.array(z.looseObject({ id: z.string(), workspaceName: z.string() })).catch([]),
  })
  .nullable()
  .catch(null);
