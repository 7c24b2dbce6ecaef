/** Union-find over the numbers below `size`. */
export class DisjointSets {
  /** A root holds minus the size of its set. */
  private readonly parents: Int32Array;

  constructor(size: number) {
    this.parents = new Int32Array(size).fill(-1);
  }

  find(item: number): number {
    const { parents } = this;
    for (let parent = parents[item]; parent >= 0; parent = parents[item]) {
      if (parents[parent] >= 0) parents[item] = parents[parent];
      item = parent;
    }
    return item;
  }

  join(one: number, other: number): void {
    const { parents } = this;
    const a = this.find(one);
    const b = this.find(other);
    if (a === b) return;
    const larger = parents[a] <= parents[b] ? a : b;
    const smaller = a + b - larger;
    parents[larger] += parents[smaller];
    parents[smaller] = larger;
  }
}
