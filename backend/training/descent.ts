const MOMENTUM = 0.9;

export interface Schedule {
  steps: number;
  learningRate: number;
  /** How hard each weight is pulled toward zero. */
  decay: number;
}

/** Gradient descent with momentum on rows of weights. `addGradient` adds the loss's gradient at `weights` to `sums`. */
export function descend(
  start: readonly (readonly number[])[],
  { steps, learningRate, decay }: Schedule,
  addGradient: (weights: number[][], sums: number[][]) => void,
): number[][] {
  const weights = start.map((row) => [...row]);
  let velocity = start.map((row) => row.map(() => 0));
  for (let step = 0; step < steps; step++) {
    velocity = velocity.map((speeds, row) =>
      speeds.map((speed, at) => MOMENTUM * speed + decay * weights[row][at]),
    );
    addGradient(weights, velocity);
    velocity.forEach((speeds, row) =>
      speeds.forEach((speed, at) => (weights[row][at] -= learningRate * speed)),
    );
  }
  return weights;
}
