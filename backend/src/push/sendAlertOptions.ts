import { ALERT_TOPICS, type AlertPayload, alertPayloadSchema, type AlertTopic } from '@salname/dataset/alerts';
import { InvalidArgumentError, Option } from 'commander';

/** At six bytes for each escaped character, the longest text stays under both services' 4 kB limit. */
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 400;

export interface SendAlertOptions {
  topic: AlertTopic;
  target: AlertPayload;
  titleTr: string;
  bodyTr: string;
  titleEn: string;
  bodyEn: string;
  yes?: boolean;
  dryRun?: boolean;
}

function parseTarget(target: string): AlertPayload {
  const [, type, id] = /^(\w+):(.+)$/.exec(target) ?? [];
  const result = alertPayloadSchema.safeParse({ type, id });
  if (!result.success) throw new InvalidArgumentError('Expected news:<id>, document:<id> or unit:<id>.');
  return result.data;
}

function createTextOption(flags: string, description: string, maxLength: number): Option {
  return new Option(flags, `${description}, at most ${maxLength} characters`)
    .makeOptionMandatory()
    .argParser((value) => {
      const text = value.normalize('NFC').trim();
      if (text.length > 0 && text.length <= maxLength) return text;
      throw new InvalidArgumentError(`Expected 1 to ${maxLength} characters, got ${text.length}.`);
    });
}

export function createSendAlertOptions(): Option[] {
  return [
    new Option('--topic <topic>', 'topic whose subscribers receive it').choices(ALERT_TOPICS).makeOptionMandatory(),
    new Option('--target <type:id>', 'published record that a tap opens: news:<id>, document:<id> or unit:<id>')
      .argParser(parseTarget)
      .makeOptionMandatory(),
    createTextOption('--title-tr <text>', 'Turkish title', MAX_TITLE_LENGTH),
    createTextOption('--body-tr <text>', 'Turkish body', MAX_BODY_LENGTH),
    createTextOption('--title-en <text>', 'English title', MAX_TITLE_LENGTH),
    createTextOption('--body-en <text>', 'English body', MAX_BODY_LENGTH),
    new Option('--yes', 'send without asking for confirmation'),
    new Option('--dry-run', 'show the preview and send nothing'),
  ];
}
