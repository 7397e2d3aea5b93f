export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

export function indexOfMax(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** The values scaled to add up to 1. */
export function shares(values: readonly number[]): number[] {
  const total = sum(values);
  return values.map((value) => value / total);
}

export function softmax(logits: readonly number[]): number[] {
  const top = Math.max(...logits);
  return shares(logits.map((logit) => Math.exp(logit - top)));
}

export function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** A bell curve: 1 for no gap, and 0.6 for a gap of `spread`. */
export function closeness(gap: number, spread: number): number {
  return Math.exp(-((gap / spread) ** 2) / 2);
}

/** NaN for each fraction when there are no values. */
export function quantiles(values: readonly number[], fractions: readonly number[]): number[] {
  const sorted = new Float32Array(values).sort();
  return fractions.map((fraction) => sorted[Math.floor(fraction * (sorted.length - 1))] ?? NaN);
}

export function median(values: readonly number[]): number {
  return quantiles(values, [0.5])[0];
}
