/** Items by falling value, ties as they came. On lists this short, inserting is several times faster than `sort`. */
export function bestFirst<Item>(items: readonly Item[], valueOf: (item: Item) => number): Item[] {
  const ranked = items.slice();
  const values = Array<number>(items.length);
  for (let next = 0; next < items.length; next++) {
    const value = valueOf(items[next]);
    let place = next;
    for (; place > 0 && values[place - 1] < value; place--) {
      ranked[place] = ranked[place - 1];
      values[place] = values[place - 1];
    }
    ranked[place] = items[next];
    values[place] = value;
  }
  return ranked;
}
