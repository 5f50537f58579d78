export interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Templates by dotted key, such as `requests.list.title`. */
export type Messages = Record<string, string>;

function entriesOf(tree: MessageTree, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );
}

export function flattenMessages(trees: MessageTree[]): Messages {
  return Object.fromEntries(trees.flatMap((tree) => entriesOf(tree, '')));
}
