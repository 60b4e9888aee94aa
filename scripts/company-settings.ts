// app.config.js loads this, from any working folder, so it cannot use the @/ alias.
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import * as z from 'zod';

import { normaliseServerUrl } from '../libs/rules/server-url';

const USUAL_FILE = 'company.json';
const LARGEST_ANDROID_BUILD_NUMBER = 2_100_000_000;

const serverUrl = z.string().transform((typed, context) => {
  const { value, error } = normaliseServerUrl(typed, false);
  if (error !== undefined) context.addIssue(error);
  return value;
});

const settingsSchema = z.strictObject({
  serverUrl: serverUrl.optional(),
  // The name lands unescaped in HTML, Gradle and Xcode files.
  appName: z
    .string()
    .trim()
    .regex(/^[^\p{C}<>"$\\/]{1,30}$/u, 'Use 1 to 30 characters, and none of < > " $ \\ /.')
    .optional(),
  iosBundleId: z
    .string('Give an id such as com.yourcompany.expenses.')
    .regex(
      /^[a-z][a-z\d-]*(\.[a-z\d-]+)+$/i,
      'Use letters, digits and hyphens, in parts joined by dots: com.yourcompany.expenses.',
    ),
  androidPackage: z
    .string('Give an id such as com.yourcompany.expenses.')
    .regex(
      /^[a-z]\w*(\.[a-z]\w*)+$/i,
      'Use letters, digits and _, in parts that start with a letter: com.yourcompany.expenses.',
    ),
  buildNumber: z
    .int('Give a whole number, without quotes. Start at 1.')
    .min(1)
    .max(LARGEST_ANDROID_BUILD_NUMBER),
});

export type CompanySettings = z.output<typeof settingsSchema>;

/** Null without a settings file. Throws, and so stops the build, when the file is wrong. */
export function readCompanySettings(
  projectRoot: string,
  namedFile = process.env.COMPANY_SETTINGS,
): CompanySettings | null {
  const file = resolve(projectRoot, namedFile || USUAL_FILE);
  if (namedFile === 'none' || (!namedFile && !existsSync(file))) return null;
  try {
    // Windows editors start a file with a byte order mark, which `trim` removes.
    return settingsSchema.parse(JSON.parse(readFileSync(file, 'utf8').trim()));
  } catch (error) {
    const faults = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    const message = `The settings in ${file} cannot be used.\n${faults}\nSee docs/company-build.md.`;
    // Expo prints the stack, which would bury the message.
    throw Object.assign(new Error(message), { stack: '' });
  }
}
