// Usage: npm run evaluate -- --cases CASES.json --output RESULTS.json (see docs/recognition.md).
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';
import * as z from 'zod';

import { createSubjectRecognizer } from '@/core/recognition/create-subject-recognizer';

import { createNodeContext } from './create-node-context';
import { evaluatePhotoCase } from './evaluate-photo';
import { evaluateTempoCase } from './evaluate-tempo';
import { importFiles } from './import-files';
import { recognizeCases } from './recognize-cases';
import { runInBrowser } from './run-in-browser';

const fileSchema = z.string().refine(existsSync, { error: ({ input }) => `no file at ${input}` });
const files = z.array(fileSchema).min(1);
const caseSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['person', 'pet']),
    files,
    subjectPoint: z.tuple([z.number(), z.number()]).optional(),
  }),
  z.object({ type: z.literal('text'), files, subjectText: z.string().min(1) }),
  z.object({ type: z.literal('tempo'), files }),
  z.object({ type: z.literal('photo'), files }),
]);

type EvaluationCase = z.infer<typeof caseSchema>;
type SubjectEvaluationCase = Exclude<EvaluationCase, { type: 'photo' | 'tempo' }>;

async function recognizeWithSkia(cases: readonly SubjectEvaluationCase[]): Promise<unknown[]> {
  return recognizeCases(
    createSubjectRecognizer(await createNodeContext()),
    cases.map((subjectCase) => ({ ...subjectCase, assetIds: subjectCase.files })),
  );
}

async function recognizeInPage(
  page: Page,
  cases: readonly SubjectEvaluationCase[],
): Promise<unknown[]> {
  const paths = [...new Set(cases.flatMap((subjectCase) => subjectCase.files))];
  const assetIds = await importFiles(page, paths);
  return page.evaluate(
    (importedCases) => harness.recognizeCases(harness.services.subjectRecognizer, importedCases),
    cases.map((subjectCase) => ({
      ...subjectCase,
      assetIds: subjectCase.files.map((path) => assetIds[paths.indexOf(path)]!),
    })),
  );
}

async function evaluateCases(cases: readonly EvaluationCase[]): Promise<unknown[]> {
  const results = new Map<EvaluationCase, unknown>();
  const subjectCases = cases.filter(
    (evaluationCase) => evaluationCase.type !== 'tempo' && evaluationCase.type !== 'photo',
  );
  if (subjectCases.length > 0) {
    const subjectResults =
      process.env.RASTERIZER === 'skia'
        ? await recognizeWithSkia(subjectCases)
        : await runInBrowser((page) => recognizeInPage(page, subjectCases));
    subjectCases.forEach((subjectCase, index) => results.set(subjectCase, subjectResults[index]));
  }
  const fileCases = cases.filter(({ type }) => type === 'tempo' || type === 'photo');
  if (fileCases.length > 0) {
    await runInBrowser(async (page) => {
      for (const fileCase of fileCases) {
        const evaluateCase = fileCase.type === 'tempo' ? evaluateTempoCase : evaluatePhotoCase;
        results.set(fileCase, await evaluateCase(page, fileCase));
      }
    });
  }
  return cases.map((evaluationCase) => results.get(evaluationCase));
}

async function runEvaluation(): Promise<void> {
  const { values } = parseArgs({
    options: { cases: { type: 'string' }, output: { type: 'string' } },
  });
  if (!values.cases || !values.output) throw new Error('--cases and --output are required');
  const parsed = z.array(caseSchema).safeParse(JSON.parse(readFileSync(values.cases, 'utf8')));
  if (!parsed.success) throw new Error(`${values.cases}:\n${z.prettifyError(parsed.error)}`);
  writeFileSync(values.output, JSON.stringify(await evaluateCases(parsed.data)));
}

runEvaluation().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
