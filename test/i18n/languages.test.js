import { CATALOG_LOADERS } from '@aftersip/mobile/src/i18n/catalogs';
import { createI18n } from '@aftersip/mobile/src/i18n/createI18n';
import { LANGUAGES, resolveLanguage } from '@aftersip/mobile/src/i18n/languages';
import { describeReason } from '@aftersip/mobile/src/i18n/wording';
import { createFormatters } from '@aftersip/mobile/src/lib/formatters';

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['no'], 'nb'],
  [['iw-IL'], 'he'],
  [['in_ID'], 'id'],
  [['ca-ES', 'es-ES'], 'es'],
  [['fa-IR'], 'en'],
])('the system languages %j choose %s', (languageTags, expected) => {
  expect(
    resolveLanguage(
      'system',
      languageTags.map((languageTag) => ({ languageTag })),
    ),
  ).toBe(expected);
});

test("a chosen language overrides the system's", () => {
  expect(resolveLanguage('ja', [{ languageTag: 'de-DE' }])).toBe('ja');
});

test('only the chosen catalogue is loaded', () => {
  const loaders = LANGUAGES.map((language) => jest.spyOn(CATALOG_LOADERS, language));
  createI18n('de', String);
  expect(LANGUAGES.filter((_, index) => loaders[index].mock.calls.length > 0)).toEqual(['de']);
});

describe('a reason', () => {
  const { t } = createI18n('en', createFormatters('de-DE').formatNumber);

  test("has its rating in the region's format", () => {
    expect(
      describeReason({ code: 'shared_trait', trait: 'smoky', drink: 'Kilbrannan', rating: 9.5 }, t),
    ).toBe('Smoky, like Kilbrannan, which you rated 9,5.');
  });

  test("keeps a drink's name as text", () => {
    const drink = '<b>$t(common.save) & {{rating, number}} $&';
    const text = describeReason({ code: 'rated_before', drink, rating: 9 }, t);
    const visibleText = text.replace(/\p{Cf}/gu, '');
    expect(visibleText).toBe(`You’ve had ${drink} before, and rated it 9.`);
  });
});
