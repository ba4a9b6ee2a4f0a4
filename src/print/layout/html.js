// The only way to make markup. Whatever is put into an `html` template is escaped, unless it came
// from another, so a name can never be read as a tag.

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const isMarkup = (value) => value instanceof Markup;

function textOf(value) {
  if (isMarkup(value)) return value.text;
  if (typeof value === 'number') return String(value);
  if (Array.isArray(value)) return value.map(textOf).join('');
  return value ? String(value).replace(/[&<>"']/g, (mark) => ENTITIES[mark]) : '';
}

/** Lists are joined, and `false`, `null` and `undefined` leave nothing. The result has its `text`. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + textOf(values[index - 1]) + part));

export const mm = (length) => `${Math.floor(length * 100) / 100}mm`;
