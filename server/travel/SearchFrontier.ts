import TinyQueue from 'tinyqueue';

export interface SearchLabel {
  nodeIndex: number;
  cost: number;
}

/** The priority queue and best known costs of Dijkstra's algorithm. */
export class SearchFrontier<Label extends SearchLabel> {
  private readonly queue = new TinyQueue<Label>([], (left, right) => left.cost - right.cost);
  private readonly bestCosts: Float64Array;

  constructor(nodeCount: number) {
    this.bestCosts = new Float64Array(nodeCount).fill(Infinity);
  }

  /** Call before `pushLabel`, so that rejected labels are never allocated. */
  isImprovement(nodeIndex: number, cost: number): boolean {
    return cost < this.bestCosts[nodeIndex];
  }

  pushLabel(label: Label): void {
    this.bestCosts[label.nodeIndex] = label.cost;
    this.queue.push(label);
  }

  /** Returns the cheapest label that is not superseded, if it costs less than `maxCost`. */
  popLabel(maxCost: number): Label | undefined {
    for (let label = this.queue.pop(); label && label.cost < maxCost; label = this.queue.pop()) {
      if (label.cost === this.bestCosts[label.nodeIndex]) return label;
    }
    return undefined;
  }
}
