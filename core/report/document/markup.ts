const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | Markup | readonly MarkupValue[];

function serialiseValue(value: MarkupValue): string {
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (typeof value === 'string') return value.replace(/[&<>"']/g, character => ENTITIES[character]);
  return 'source' in value ? value.source : value.map(serialiseValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = literals[0];
  for (let index = 0; index < values.length; index++) source += serialiseValue(values[index]) + literals[index + 1];
  return {source};
}
