import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

/** Strings are text and are escaped. null and false render nothing. */
export type Content = Markup | string | number | null | false | Content[];

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.source : escapeHtml(String(content));
}

/** A template tag that escapes every value that is not already `Markup`. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(renderContent)) };
}
