import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { getLocalDay } from '@/domain/days';
import { QUESTION_CHOICES } from '@/workflows/import/questions';

import { runCommand } from '../runCommand';
import { previewImport } from './previewImport';

const questionEntries = Object.entries(QUESTION_CHOICES);
const USAGE = `Usage: npm run -s import:preview -- FILE ${questionEntries
  .map(([id, choices]) => `[--${id} ${choices.join('|')}]`)
  .join(' ')}`;

const answersSchema = z.object(
  Object.fromEntries(questionEntries.map(([id, choices]) => [id, z.enum(choices).optional()])),
);

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(questionEntries.map(([id]) => [id, { type: 'string' as const }])),
  });
  const [fileName] = positionals;
  const answers = answersSchema.safeParse(values).data;
  if (!fileName || positionals.length > 1 || !answers) throw new Error(USAGE);

  // npm runs a script in the project's root, and reports the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  const file = {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  };
  const preview = await previewImport(file, { answers, today: getLocalDay(new Date()) });
  console.log(JSON.stringify(preview, null, 2));
});
