const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to put in a page. Only the `markup` tag makes it. */
export interface Markup {
  readonly source: string;
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (part === false || part == null) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** A template tag that escapes every value, so that no template can forget to. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: strings.map((text, index) => text + sourceOf(parts[index])).join(''),
});
