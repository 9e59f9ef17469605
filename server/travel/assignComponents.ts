/** Sets `component` of each node to the index of the first node in its connected component. */
export function assignComponents<Node extends { index: number; component: number }>(
  nodes: Node[],
  listNeighbors: (node: Node) => Node[],
): void {
  const visited = new Set<Node>();
  for (const root of nodes) {
    const stack = [root];
    for (let node = stack.pop(); node; node = stack.pop()) {
      if (visited.has(node)) continue;
      visited.add(node);
      node.component = root.index;
      stack.push(...listNeighbors(node));
    }
  }
}
