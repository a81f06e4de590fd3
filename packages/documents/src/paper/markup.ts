/** Only `markup` can make one, so a plain string can never pass for markup. */
class Markup {
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}
export type { Markup };

type Content = string | number | Markup | readonly Content[];

function render(content: Content): string {
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  if (typeof content === 'number' || content instanceof Markup) return content.toString();
  return content.map(render).join('');
}

/**
 * A template of HTML that escapes every string put into it. It is not named `html`, under which
 * name Prettier would reflow templates and add white space to the page.
 */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(
    parts.reduce((source, part, index) => source + render(contents[index - 1] ?? '') + part),
  );
}
