import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';

import { DEVICE_PLATFORMS } from '@salname/dataset/alerts';
import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { Command } from 'commander';

import type { Database } from '../database/database';
import { withDatabase } from '../editor/withDatabase';
import { getPublishedTargetTitle } from './alertTarget';
import { countAudience } from './devices';
import { enqueueAlert, openQueue } from './queue';
import { createSendAlertOptions, type SendAlertOptions } from './sendAlertOptions';
import type { Alert } from './sender';
import { describeMissingCredentials, type PushSettings, readPushSettings } from './settings';

const ALERT_LIFETIME_SECONDS = 24 * 60 * 60;

function createAlert({ target, titleTr, bodyTr, titleEn, bodyEn }: SendAlertOptions): Alert {
  return {
    id: randomUUID(),
    payload: target,
    texts: { tr: { title: titleTr, body: bodyTr }, en: { title: titleEn, body: bodyEn } },
    expiryTime: Math.floor(Date.now() / 1000) + ALERT_LIFETIME_SECONDS,
  };
}

async function printPreview(database: Database, pushSettings: PushSettings, options: SendAlertOptions): Promise<void> {
  const { topic, target } = options;
  const targetTitle = await getPublishedTargetTitle(database, target);
  console.log(`Topic:      ${topic}`);
  console.log(`Opens:      ${target.type}:${target.id} (${targetTitle})`);
  console.log(`Turkish:    ${options.titleTr}\n            ${options.bodyTr}`);
  console.log(`English:    ${options.titleEn}\n            ${options.bodyEn}`);
  for (const platform of DEVICE_PLATFORMS) {
    const count = await countAudience(database, { topic, platform });
    const note = pushSettings[platform] ? '' : `, skipped. ${describeMissingCredentials(platform)}`;
    console.log(`Recipients: ${count} on ${platform}${note}`);
  }
}

/** The end of input counts as no. */
async function askConfirmation(): Promise<boolean> {
  process.stdout.write('Send this alert? It cannot be recalled. [y/N] ');
  const lines = createInterface({ input: process.stdin });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function sendAlert(database: Database, databaseUrl: string, options: SendAlertOptions): Promise<void> {
  const pushSettings = readPushSettings(process.env);
  await printPreview(database, pushSettings, options);
  if (options.dryRun) return;

  const platforms = DEVICE_PLATFORMS.filter((platform) => pushSettings[platform]);
  if (platforms.length === 0) throw new InvalidDataError(DEVICE_PLATFORMS.map(describeMissingCredentials));
  if (!options.yes && !(await askConfirmation())) {
    throw new InvalidDataError(['Nothing was sent. Answer "y", or pass --yes in a script.']);
  }

  const alert = createAlert(options);
  const audiences = platforms.map((platform) => ({ topic: options.topic, platform }));
  const queue = await openQueue(databaseUrl, (error) => console.error(error.message));
  try {
    const deviceCount = await enqueueAlert(database, queue, alert, audiences);
    console.log(`Queued alert ${alert.id} for ${deviceCount} device(s). The running server sends it.`);
  } finally {
    await queue.stop();
  }
}

export function addSendAlertCommand(program: Command): void {
  const command = program
    .command('send-alert')
    .description("preview a push alert, then send it to a topic's subscribers")
    .action((options: SendAlertOptions) =>
      withDatabase((database, { databaseUrl }) => sendAlert(database, databaseUrl, options)),
    );
  for (const option of createSendAlertOptions()) command.addOption(option);
}
