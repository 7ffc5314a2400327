// Runs the importer on text or bytes, for an English-speaking user.
import { randomUUID } from 'node:crypto';
import { createI18n } from '@aftersip/mobile/src/i18n/createI18n';
import { EMPTY_DIARY } from '@aftersip/mobile/src/lib/diary/entities';
import { createFormatters } from '@aftersip/mobile/src/lib/formatters';
import { buildImportLocale } from '@aftersip/mobile/src/lib/import/importLocale';
import { previewImport } from '@aftersip/mobile/src/lib/import/previewImport';
import { readTable } from '@aftersip/mobile/src/lib/import/readTable';
import { createMemoryDocument } from '../../support/memoryFiles';

export function buildLocale(regionTag) {
  const formatters = createFormatters(regionTag);
  return buildImportLocale(createI18n('en', formatters.formatNumber).t, formatters);
}

export const BRITISH_LOCALE = buildLocale('en-GB');

/** `options` overrides those of previewImport. The additions are spread into the result. */
export async function previewContent(content, { locale = BRITISH_LOCALE, ...options } = {}) {
  const preview = await previewImport(await readTable(createMemoryDocument(content), locale), {
    diary: EMPTY_DIARY,
    defaultCurrency: 'GBP',
    generateId: () => randomUUID(),
    now: new Date(),
    locale,
    ...options,
  });
  return { ...preview, ...preview.additions };
}

export function previewLines(lines, options) {
  return previewContent(lines.join('\n'), options);
}
