// Usage: npm run screenshots -- [--scenario sell] [--language bn] [--theme dark] [--size phone] [--scale 2]
import {LANGUAGES, type Language} from '@torit/domain';
import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import type {AppPage} from '../browser/appPage';
import {SCREEN_SIZES, startPreviewBrowser, type PreviewBrowser} from '../browser/previewBrowser';
import {startTestBackend} from '../browser/testBackend';
import {DEMO_LOGINS, seedDemoShop} from '../demoShop';
import type {Scenario} from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const ANIMATION_DURATION_MS = 400;

const optionsSchema = z.object({
  scenario: z.array(z.string()).optional(),
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  size: z.array(z.enum(['small', 'phone', 'tablet'])).default(['small', 'tablet']),
  scale: z.coerce.number().positive().default(1),
});

interface Variant {
  language: Language;
  themeMode: 'light' | 'dark';
  size: keyof typeof SCREEN_SIZES;
  deviceScaleFactor: number;
}

async function signInToDemoShop(app: AppPage, email: string): Promise<void> {
  await app.signInWithEmail(email);
  const lastPage = app.page.waitForResponse(async response => {
    const page = response.url().includes('/sync/changes') && (await response.json());
    return page && page.cursor === page.latestVersion;
  });
  await app.pressButton(/BR1/);
  await lastPage;
}

async function captureScenario(
  previewBrowser: PreviewBrowser,
  scenarioName: string,
  {size, ...deviceOptions}: Variant,
): Promise<void> {
  const outputDirectory = path.join(
    'screenshots',
    `${deviceOptions.language}-${deviceOptions.themeMode}-${size}`,
  );
  await mkdir(outputDirectory, {recursive: true});
  const {runScenario}: Scenario = await import(path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`));
  const backend = await startTestBackend();
  await seedDemoShop({...backend, readSignInCode: backend.getSignInCode, currentTime: new Date()});
  const app = await previewBrowser.openDevice(backend, {
    ...deviceOptions,
    viewport: SCREEN_SIZES[size],
  });
  let screenCount = 0;

  async function captureScreen(name: string): Promise<void> {
    screenCount += 1;
    await app.page
      .getByLabel(app.t('common.loading'))
      .filter({visible: true})
      .first()
      .waitFor({state: 'hidden'});
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.page.screenshot({
      path: path.join(
        outputDirectory,
        `${scenarioName}-${String(screenCount).padStart(2, '0')}-${name}.png`,
      ),
    });
  }

  try {
    await runScenario({
      app,
      t: app.t,
      backend,
      browser: previewBrowser.browser,
      outputDirectory,
      captureScreen,
      signIn: (email = DEMO_LOGINS.owner.email) => signInToDemoShop(app, email),
    });
    console.log(`${outputDirectory}: ${scenarioName}, ${screenCount} screens`);
  } catch (error) {
    await app.page.screenshot({path: path.join(outputDirectory, `${scenarioName}-failure.png`)});
    console.error(`${outputDirectory}: ${scenarioName} failed`, error);
    process.exitCode = 1;
  } finally {
    await app.page.close();
    await backend.close();
  }
}

async function main(): Promise<void> {
  const listOption = {type: 'string', multiple: true} as const;
  const {values} = parseArgs({
    options: {
      scenario: listOption,
      language: listOption,
      theme: listOption,
      size: listOption,
      scale: {type: 'string'},
    },
  });
  const options = optionsSchema.parse(values);
  const scenarioNames =
    options.scenario ??
    (await readdir(SCENARIO_DIRECTORY)).map(fileName => path.parse(fileName).name);
  const variants = options.language.flatMap(language =>
    options.theme.flatMap(themeMode =>
      options.size.map(size => ({language, themeMode, size, deviceScaleFactor: options.scale})),
    ),
  );

  const previewBrowser = await startPreviewBrowser();
  try {
    for (const scenarioName of scenarioNames) {
      await Promise.all(
        variants.map(variant => captureScenario(previewBrowser, scenarioName, variant)),
      );
    }
  } finally {
    await previewBrowser.close();
  }
}

void main();
