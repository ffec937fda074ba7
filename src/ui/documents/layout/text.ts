import { joinDetails } from '@/ui/format/phrases';

import type { Block } from './blocks';
import { html } from './html';
import { estimateLineCount } from './text-metrics';

export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 31, fontWeight: 600 },
  figure: { fontSize: 16, lineHeight: 20, fontWeight: 600 },
  heading: { fontSize: 14, lineHeight: 18, fontWeight: 600 },
  label: { fontSize: 13, lineHeight: 16, fontWeight: 600 },
  body: { fontSize: 12, lineHeight: 15, fontWeight: 400 },
  detail: { fontSize: 11, lineHeight: 14, fontWeight: 400 },
  badge: { fontSize: 10.5, lineHeight: 13, fontWeight: 600 },
  caption: { fontSize: 9, lineHeight: 12, fontWeight: 600 },
  footnote: { fontSize: 9, lineHeight: 12, fontWeight: 400 },
} as const;

/** Line breaks in `text` become middle dots, so that no note is taller than a page. */
export function buildText(text: string, variant: keyof typeof TEXT_STYLES): Block {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const paragraph = joinDetails(...text.split('\n').map((line) => line.trim()));
  const renderedText = variant === 'caption' ? paragraph.toUpperCase() : paragraph;
  return {
    markup: html`<p class="${variant}" dir="auto">${paragraph}</p>`,
    estimateHeight: (width) => estimateLineCount(renderedText, fontSize, width) * lineHeight,
  };
}
