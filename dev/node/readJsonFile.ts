import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';

import { z } from 'zod';

/** Returns undefined if the file does not exist, and throws if it does not match `schema`. */
export async function readJsonFile<T>(
  filePath: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  if (!existsSync(filePath)) return undefined;
  try {
    // TextDecoder removes a byte order mark, which JSON.parse rejects.
    return schema.parse(JSON.parse(new TextDecoder().decode(await fs.readFile(filePath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is invalid: ${reason}`);
  }
}
