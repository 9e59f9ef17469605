import TinyQueue from 'tinyqueue';

export interface SearchLabel {
  nodeIndex: number;
  cost: number;
}

interface QueueEntry<Label> {
  label: Label;
  minTotalCost: number;
}

function compareEntries(left: QueueEntry<unknown>, right: QueueEntry<unknown>): number {
  return left.minTotalCost - right.minTotalCost;
}

/** The priority queue and best known costs of an A* search. */
export class SearchFrontier<Label extends SearchLabel> {
  private readonly queue = new TinyQueue<QueueEntry<Label>>([], compareEntries);
  private readonly bestCosts: Float64Array;

  constructor(nodeCount: number) {
    this.bestCosts = new Float64Array(nodeCount).fill(Infinity);
  }

  /** Call before `pushLabel`, so that rejected labels are never allocated. */
  isImprovement(nodeIndex: number, cost: number): boolean {
    return cost < this.bestCosts[nodeIndex];
  }

  /** `minCostToGoal` is the heuristic: a lower bound of the cost from the label's node onwards. */
  pushLabel(label: Label, minCostToGoal: number): void {
    this.bestCosts[label.nodeIndex] = label.cost;
    this.queue.push({ label, minTotalCost: label.cost + minCostToGoal });
  }

  /** Returns the most promising label that is not superseded, if it can beat `maxCost`. */
  popLabel(maxCost: number): Label | undefined {
    let entry: QueueEntry<Label> | undefined;
    while ((entry = this.queue.pop()) && entry.minTotalCost < maxCost) {
      if (entry.label.cost === this.bestCosts[entry.label.nodeIndex]) return entry.label;
    }
    return undefined;
  }
}
