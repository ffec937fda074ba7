import { A4, LETTER, selectPaper } from '@/ui/documents/paper';

describe('selectPaper', () => {
  it.each(['en-US', 'fr-CA', 'es-MX', 'zh-Hans-US', 'en-US-u-hc-h23'])(
    'selects Letter for %s',
    (locale) => {
      expect(selectPaper(locale)).toBe(LETTER);
    },
  );

  it.each(['en-GB', 'pl-PL', 'ca-ES', 'de-DE-u-ca-gregory', 'en'])(
    'selects A4 for %s',
    (locale) => {
      expect(selectPaper(locale)).toBe(A4);
    },
  );
});
