// Not translated, so that members refer to each other by the same name in every language.
const COLOURS = `Amber Ash Azure Blue Bronze Cedar Cobalt Copper Coral Crimson Fern Flint Gold Green Grey Hazel
  Indigo Ivory Jade Lilac Maple Mint Moss Olive Pearl Plum Ruby Sage Silver Slate Teal Violet`.split(/\s+/);
const ANIMALS = `Badger Beaver Crane Curlew Deer Dove Egret Falcon Finch Fox Hare Heron Ibis Koala Lark Lynx
  Marten Moth Newt Otter Owl Panda Plover Puffin Quail Raven Robin Seal Stork Swan Swift Wren`.split(/\s+/);

/** "Amber Heron 42". */
export function getPseudonym(authorHash: string): string {
  const readField = (fieldIndex: number) => parseInt(authorHash.slice(4 * fieldIndex, 4 * fieldIndex + 4), 16);
  return `${COLOURS[readField(0) % COLOURS.length]} ${ANIMALS[readField(1) % ANIMALS.length]} ${10 + (readField(2) % 90)}`;
}
