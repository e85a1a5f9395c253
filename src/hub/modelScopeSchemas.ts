import { z } from 'zod';

const repositorySchema = z.object({
  id: z.string(),
  license: z.string().nullish(),
  downloads: z.number().nullish(),
  file_size: z.number().nullish(),
  private: z.boolean().nullish(),
  gated: z.boolean().nullish(),
});

export const searchResponseSchema = z.object({
  data: z.object({ total_count: z.number(), models: z.array(repositorySchema).nullish() }),
});

const fileSchema = z.object({
  Type: z.string(),
  Path: z.string(),
  Size: z.number().int().nonnegative(),
  Sha256: z.string().nullish(),
  Revision: z.string().nullish(),
});

export const listingResponseSchema = z.object({
  Data: z.object({ Files: z.array(fileSchema).nullable() }),
});

/** The two API generations spell their error envelopes differently, and send them with 200 too. */
export const errorResponseSchema = z.union([
  z.object({ success: z.literal(false), code: z.unknown() }).transform(body => Number(body.code)),
  z.object({ Success: z.literal(false), Code: z.unknown() }).transform(body => Number(body.Code)),
]);
