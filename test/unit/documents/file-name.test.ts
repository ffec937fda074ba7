import fc from 'fast-check';

import { buildFileName } from '@/domain/file-name';

describe('buildFileName', () => {
  it.each([
    ['Tuesday route', 'Tuesday-route-plan.json'],
    ['Łódź – Tromsø', 'Łódź-Tromsø-plan.json'],
    ['東京 🍵 दिल्ली', '東京-दिल्ली-plan.json'],
    ['../Van 2/3: 50% "full"?', 'Van-2-3-50-full-plan.json'],
    ['CON.1', 'CON-1-plan.json'],
    ['🚚 ❄️ ...', 'Stowline-plan.json'],
  ])('names the file of %j %j', (planName, expectedName) => {
    expect(buildFileName(planName, 'plan.json')).toBe(expectedName);
  });

  it('fits a name of 80 four-byte letters into 255 bytes', () => {
    const fileName = buildFileName('𠮷'.repeat(80), 'delivery-sheet.pdf');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  it('never yields a hidden file, a reserved character or a broken surrogate pair', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.string({ unit: 'binary-ascii', maxLength: 2 }),
      fc.constant('𠮷𠮷𠮷'),
    );

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (planName) => {
        expect(buildFileName(planName, 'plan.json')).not.toMatch(/^[.-]|[\s/\\:*?"<>|#%\p{C}]/u);
      }),
      { seed: 1 },
    );
  });
});
