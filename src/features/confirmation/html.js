class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return (value || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes each interpolated string, omits falsy values, and inserts nested
 * `html` results as they are. The result's `source` is the HTML text.
 */
export function html(literals, ...values) {
  return new Markup(String.raw({ raw: literals }, ...values.map(renderValue)));
}
