import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import { TEXT_QUALITIES } from '@salname/dataset/records/documents';
import { type Command, Option } from 'commander';

import type { Database } from '../../database/database';
import type { Change } from '../../publishing/changes';
import { parseIsoDate, parsePositiveInteger } from '../arguments';
import { createEncodingOption } from '../decodeText';
import { importPdfs } from '../files/importPdfs';
import { importTexts, type TextImportOptions } from '../files/importTexts';
import { withDatabase } from '../withDatabase';

async function runImport(importFiles: (database: Database) => Promise<Change[]>): Promise<void> {
  console.log(`Records changed in the draft: ${(await withDatabase(importFiles)).length}.`);
}

/** The modules that load sharp and pdf.js are imported on demand, so that other commands start quickly. */
export function addFileCommands(program: Command): void {
  program
    .command('import-texts')
    .description('attach texts to documents')
    .argument('<directory>', 'has <documentId>.txt files; <directory>.csv can give each its date and quality')
    .option('--as-of <date>', 'date on which the texts were current', parseIsoDate)
    .addOption(new Option('--quality <quality>', 'how the texts were obtained').choices(TEXT_QUALITIES))
    .addOption(createEncodingOption())
    .action((directory: string, options: TextImportOptions) =>
      runImport((database) => importTexts(database, directory, options)),
    );

  program
    .command('import-pdfs')
    .description('attach PDFs to documents')
    .argument('<directory>', 'has <documentId>.pdf files')
    .action((directory: string) => runImport((database) => importPdfs(database, directory)));

  program
    .command('import-images')
    .description('attach covers and photos, resized for phones')
    .argument('<directory>', 'has <table>/<id>.<extension> files, such as provinces/63.jpg')
    .action(async (directory: string) => {
      const { importImages } = await import('../files/importImages');
      await runImport((database) => importImages(database, directory));
    });

  program
    .command('download-documents')
    .summary('mirror official PDFs and extract their text')
    .description('Mirrors each pdfUrl into the draft, one request a second for each host. Run it again to resume.')
    .argument('[ids...]', 'documents to mirror (default: all that have no mirror)')
    .option('--limit <count>', 'stop after this many files', parsePositiveInteger)
    .action(async (documentIds: string[], { limit }: { limit?: number }) => {
      const { downloadDocuments } = await import('../download/downloadDocuments');
      const { pdfCount, problems } = await withDatabase((database) =>
        downloadDocuments(database, { documentIds, limit }),
      );
      console.log(`PDFs mirrored into the draft: ${pdfCount}.`);
      if (problems.length > 0) throw new InvalidDataError(problems);
    });
}
