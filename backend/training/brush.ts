import type { Point } from "@island/shared";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Sampler } from "./sampler";

export type Brush = SKRSContext2D;

/** Hue in degrees; saturation and lightness in percent. */
export type Colour = readonly [number, number, number];

export function css([hue, saturation, lightness]: Colour, alpha = 1): string {
  const percent = (value: number): number => Math.round(Math.max(0, Math.min(100, value)));
  return `hsla(${Math.round(hue + 360) % 360}, ${percent(saturation)}%, ${percent(lightness)}%, ${alpha.toFixed(2)})`;
}

export function lighter([hue, saturation, lightness]: Colour, by: number): Colour {
  return [hue, saturation, lightness + by];
}

export function colourBetween(low: Colour, high: Colour, sampler: Sampler): Colour {
  return [
    sampler.between(low[0], high[0]),
    sampler.between(low[1], high[1]),
    sampler.between(low[2], high[2]),
  ];
}

export function anyColour(sampler: Sampler): Colour {
  return colourBetween([0, 0, 8], [360, 70, 92], sampler);
}

export function oval(
  brush: Brush,
  fill: string,
  { x, y }: Point,
  long: number,
  short = long,
  turn = 0,
): void {
  brush.fillStyle = fill;
  brush.beginPath();
  brush.ellipse(x, y, long, short, turn, 0, 2 * Math.PI);
  brush.fill();
}

/** A rectangle around the origin, with corners of radius `rounding`. */
export function plaque(
  brush: Brush,
  fill: string,
  halfWidth: number,
  halfHeight: number,
  rounding: number,
): void {
  brush.fillStyle = fill;
  brush.beginPath();
  brush.roundRect(-halfWidth, -halfHeight, 2 * halfWidth, 2 * halfHeight, rounding);
  brush.fill();
}

/** Strokes the shape that was last filled or traced. */
export function outline(brush: Brush, stroke: string, width: number): void {
  brush.strokeStyle = stroke;
  brush.lineWidth = width;
  brush.stroke();
}

export function trace(brush: Brush, points: readonly Point[], scale = 1): void {
  brush.beginPath();
  for (const { x, y } of points) brush.lineTo(x * scale, y * scale);
  brush.closePath();
}

export function polygon(brush: Brush, fill: string, points: readonly Point[], scale = 1): void {
  brush.fillStyle = fill;
  trace(brush, points, scale);
  brush.fill();
}

export function line(brush: Brush, stroke: string, from: Point, to: Point, width: number): void {
  brush.beginPath();
  brush.moveTo(from.x, from.y);
  brush.lineTo(to.x, to.y);
  outline(brush, stroke, width);
}

/** Runs `draw` with the origin moved to `at` and the axes turned. */
export function placed<T>(brush: Brush, at: Point, turn: number, draw: () => T): T {
  brush.save();
  brush.translate(at.x, at.y);
  brush.rotate(turn);
  const result = draw();
  brush.restore();
  return result;
}

/** The point `share` of the way from one point to another. */
export function along(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
