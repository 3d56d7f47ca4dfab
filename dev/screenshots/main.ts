// docs/development.md lists the options.
import {LANGUAGES} from '@torit/domain';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {startPreviewBrowser} from '../browser/previewBrowser';
import {captureScenario, SCENARIO_DIRECTORY} from './captureScenario';

/** A scenario spends much of its time waiting for animations. */
const WORKER_COUNT = 4;

const optionsSchema = z.object({
  scenario: z.array(z.string()).optional(),
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  size: z.array(z.enum(['short', 'small', 'phone', 'tablet'])).default(['small', 'tablet']),
  scale: z.coerce.number().positive().default(1),
  'font-scale': z.coerce.number().positive().default(1),
  keyboard: z.boolean().default(false),
});

async function main(): Promise<void> {
  const listOption = {type: 'string', multiple: true} as const;
  const {values} = parseArgs({
    options: {
      scenario: listOption,
      language: listOption,
      theme: listOption,
      size: listOption,
      scale: {type: 'string'},
      'font-scale': {type: 'string'},
      keyboard: {type: 'boolean'},
    },
  });
  const options = optionsSchema.parse(values);
  const scenarioNames =
    options.scenario ??
    (await readdir(SCENARIO_DIRECTORY)).map(fileName => path.parse(fileName).name);
  const variants = options.language.flatMap(language =>
    options.theme.flatMap(themeMode =>
      options.size.map(size => ({
        language,
        themeMode,
        size,
        deviceScaleFactor: options.scale,
        fontScale: options['font-scale'],
        showsKeyboard: options.keyboard,
      })),
    ),
  );

  const queuedRuns = scenarioNames.flatMap(scenarioName =>
    variants.map(variant => ({scenarioName, variant})),
  );
  const previewBrowser = await startPreviewBrowser();

  async function runWorker(): Promise<void> {
    for (let run = queuedRuns.shift(); run; run = queuedRuns.shift()) {
      await captureScenario(previewBrowser, run.scenarioName, run.variant);
    }
  }

  try {
    await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  } finally {
    await previewBrowser.close();
  }
}

void main();
