/** Works something out once for each version of a list, however many components ask. */
export function oncePer<List extends object, Result>(derive: (list: List) => Result): (list: List) => Result {
  const results = new WeakMap<List, Result>();
  return (list) => {
    const result = results.get(list) ?? derive(list);
    results.set(list, result);
    return result;
  };
}
