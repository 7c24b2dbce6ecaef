/** A point is x, y and z in km from the Earth's centre, then its minute. */
export const AXES = 4;
export const TIME = 3;

// A node is its box's low corner, its high corner, then these.
const HIGH = AXES;
const START = 8;
const END = 9;
const FIRST_CHILD = 10;
const JOINED = 11;
const NODE_LENGTH = 12;

/** A k-d tree that splits a node only when its children are asked for. It reorders `points` and `items` together. */
export class BoxTree {
  readonly root: number;
  private nodes = new Float64Array(1024 * NODE_LENGTH);
  private used = 0;

  constructor(
    readonly points: Float64Array,
    readonly items: Int32Array,
    /** Weighs time against distance when choosing where to split. */
    private readonly kmPerMinute: number,
  ) {
    this.root = this.addNode(0, items.length, 0);
  }

  start(node: number): number {
    return this.nodes[node + START];
  }

  end(node: number): number {
    return this.nodes[node + END];
  }

  /** Whether all its items are known to be in one set. Children made later inherit this. */
  isJoined(node: number): boolean {
    return this.nodes[node + JOINED] === 1;
  }

  markJoined(node: number): void {
    this.nodes[node + JOINED] = 1;
  }

  /** The least distance along an axis between a point of one box and a point of the other. */
  gap(a: number, b: number, axis: number): number {
    const { nodes } = this;
    return Math.max(0, nodes[a + axis] - nodes[b + HIGH + axis], nodes[b + axis] - nodes[a + HIGH + axis]);
  }

  /** The greatest such distance. */
  reach(a: number, b: number, axis: number): number {
    const { nodes } = this;
    return Math.max(nodes[a + HIGH + axis] - nodes[b + axis], nodes[b + HIGH + axis] - nodes[a + axis]);
  }

  /** The longest side of its box; 0 when all its points coincide. */
  width(node: number): number {
    return Math.max(this.side(node, 0), this.side(node, 1), this.side(node, 2), this.side(node, TIME));
  }

  /** Only for a node that has some width. */
  left(node: number): number {
    return this.nodes[node + FIRST_CHILD] || this.split(node);
  }

  right(node: number): number {
    return this.left(node) + NODE_LENGTH;
  }

  private side(node: number, axis: number): number {
    return this.reach(node, node, axis) * (axis === TIME ? this.kmPerMinute : 1);
  }

  /** Cuts the longest side in half. */
  private split(node: number): number {
    const { points, nodes } = this;
    const width = this.width(node);
    let axis = 0;
    while (this.side(node, axis) < width) axis++;
    const high = nodes[node + HIGH + axis];
    const halfway = (nodes[node + axis] + high) / 2;
    // Rounding can put the middle of a hair-thin box on its far side.
    const middle = halfway < high ? halfway : nodes[node + axis];
    let from = this.start(node);
    let to = this.end(node) - 1;
    for (;;) {
      while (points[from * AXES + axis] <= middle) from++;
      while (points[to * AXES + axis] > middle) to--;
      if (from > to) break;
      this.swap(from, to);
    }
    const left = this.addNode(this.start(node), from, nodes[node + JOINED]);
    this.addNode(from, this.end(node), nodes[node + JOINED]);
    return (this.nodes[node + FIRST_CHILD] = left);
  }

  private swap(a: number, b: number): void {
    const { points, items } = this;
    for (let axis = 0; axis < AXES; axis++) {
      const value = points[a * AXES + axis];
      points[a * AXES + axis] = points[b * AXES + axis];
      points[b * AXES + axis] = value;
    }
    const item = items[a];
    items[a] = items[b];
    items[b] = item;
  }

  private addNode(start: number, end: number, joined: number): number {
    if (this.used === this.nodes.length) {
      const grown = new Float64Array(2 * this.used);
      grown.set(this.nodes);
      this.nodes = grown;
    }
    const { nodes, points, used: node } = this;
    this.used += NODE_LENGTH;
    // Two axes to a pass halves the trips through memory, which is most of the cost of grouping.
    for (let axis = 0; axis < AXES; axis += 2) {
      let low = Infinity;
      let high = -Infinity;
      let nextLow = Infinity;
      let nextHigh = -Infinity;
      for (let at = start * AXES + axis; at < end * AXES; at += AXES) {
        const value = points[at];
        const next = points[at + 1];
        if (value < low) low = value;
        if (value > high) high = value;
        if (next < nextLow) nextLow = next;
        if (next > nextHigh) nextHigh = next;
      }
      nodes[node + axis] = low;
      nodes[node + HIGH + axis] = high;
      nodes[node + axis + 1] = nextLow;
      nodes[node + HIGH + axis + 1] = nextHigh;
    }
    nodes[node + START] = start;
    nodes[node + END] = end;
    nodes[node + JOINED] = joined;
    return node;
  }
}
