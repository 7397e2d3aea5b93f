// Each harbor is drawn with its coastal edge from (-0.5, 0) to (0.5, 0), and the sea toward positive y.
import { COAST, coastOf, type Harbor, type HarborType, type Point } from "@island/shared";
import { along, colourBetween, css, lighter, line, outline, oval, placed, plaque, type Brush } from "./brush";
import { SEA_TILE_REACH } from "./drawSea";
import { drawSign, inventSignStyle, PLAIN_SIGN } from "./drawSign";
import type { Edition } from "./edition";
import { print, setFont } from "./lettering";
import type { Sampler } from "./sampler";

const ENDS = [-0.5, 0.5].map((x) => ({ x, y: 0 }));
const PLAIN_PLACE = { x: 0, y: 0.68 };

function drawJetties(brush: Brush, sign: Point, sampler: Sampler): void {
  const timber = colourBetween([22, 10, 24], [50, sampler.chance(0.2) ? 85 : 45, 68], sampler);
  const [start, end] = [sampler.between(0, 0.25), sampler.between(0.45, 0.7)];
  const [width, rubble] = [sampler.between(0.06, 0.17), sampler.chance(0.25)];
  const splay = sampler.chance(0.3) ? sampler.between(0, 0.8) : 0;
  for (const foot of ENDS) {
    const aim = { x: splay * foot.x, y: Math.max(0.65, Math.min(0.9, sign.y)) };
    const [from, to] = [start, end].map((share) => sampler.near(along(foot, aim, share), 0.025));
    line(brush, css(lighter(timber, sampler.normal(20)), 0.5), from, to, width + 0.035);
    line(brush, css(timber), from, to, width);
    for (let share = 0; share <= 1; share += 0.2) {
      const at = sampler.near(along(from, to, share), rubble ? 0.03 : 0.003);
      const across = Math.atan2(from.x - to.x, to.y - from.y);
      oval(brush, css(lighter(timber, sampler.normal(12) - 8)), at, width / 2, rubble ? 0.04 : 0.01, across);
    }
  }
}

/** Sea tiles and screens often lead to the sign with thin or dashed lines, or only ring the two vertices. */
function drawLanes(brush: Brush, sign: Point, sampler: Sampler): void {
  const ink = css(sampler.chance(0.55) ? [220, 30, 14] : colourBetween([35, 0, 65], [55, 70, 98], sampler));
  const [width, bend, ring] = [
    sampler.between(0.014, 0.05),
    sampler.between(0, 0.5),
    sampler.between(-0.1, 0.26),
  ];
  const [dashes, lined] = [sampler.chance(0.65) ? [0.06, 0.04] : [], ring < 0.15 || sampler.chance(0.6)];
  const fill = sampler.pick([ink, "transparent"]);
  for (const foot of ENDS) {
    brush.setLineDash(dashes);
    brush.beginPath();
    brush.moveTo(foot.x, foot.y);
    brush.quadraticCurveTo(foot.x * bend, sign.y * (0.25 + bend / 2), sign.x, sign.y);
    if (lined) outline(brush, ink, width);
    brush.setLineDash([]);
    if (ring < 0.08) continue;
    oval(brush, fill, foot, ring);
    outline(brush, ink, 0.03);
  }
}

/** The card of a loose harbor, which lies on the frame and covers what is printed there. */
function drawLooseCard(brush: Brush, sign: Point, { water, border }: Edition, sampler: Sampler): void {
  const reachesShore = sampler.chance(0.6);
  const half = reachesShore ? 0.47 : sampler.between(0.28, 0.38);
  const rounding = sampler.between(0.1, 0.28);
  placed(brush, reachesShore ? { x: sign.x, y: 0.52 } : sign, sampler.normal(reachesShore ? 0.1 : 1), () => {
    for (const shade of [-30, 25])
      placed(brush, sampler.near({ x: 0, y: 0 }, 0.025), 0, () =>
        plaque(brush, css(lighter(water, shade), 0.8), half, half, rounding),
      );
    plaque(brush, css(lighter(water, sampler.normal(5))), half, half, rounding);
    if (reachesShore) line(brush, css(border.sand), { x: -0.44, y: -0.4 }, { x: 0.44, y: -0.4 }, 0.15);
  });
}

function signPlace({ sea }: Edition, sampler: Sampler): Point {
  if (sea === "frame") return { x: sampler.normal(0.06), y: sampler.between(0.3, 0.85) };
  const y = sampler.pick([SEA_TILE_REACH, sampler.between(0.55, 1.1), sampler.between(1.1, 1.4)]);
  return sampler.near({ x: 0, y }, sea === "screen" ? 0.1 : 0.02);
}

/** Gives the place of its sign. Every harbor has a style of its own, for more variety from one board. */
function drawVariedHarbor(brush: Brush, type: HarborType, edition: Edition, sampler: Sampler): Point {
  const [style, sign] = [inventSignStyle(edition, sampler), signPlace(edition, sampler)];
  if (edition.sea === "frame" && sampler.chance(0.2)) drawLooseCard(brush, sign, edition, sampler);
  if (sampler.chance({ frame: 0.03, tiles: 0.7, screen: 0.3 }[edition.sea])) drawLanes(brush, sign, sampler);
  else drawJetties(brush, sign, sampler);
  if (!style.rateSide && sign.y - style.radius > 0.4)
    placed(brush, { x: 0, y: sampler.between(0.13, 0.25) }, sampler.pick([0, Math.PI]), () => {
      setFont(brush, style.font);
      brush.fillStyle = css(style.ink);
      print(brush, type === "generic3" ? "3:1" : "2:1", 0, sampler.between(0.12, 0.2));
    });
  placed(brush, sign, sampler.angle(), () => drawSign(brush, type, style, sampler));
  return sign;
}

function drawPlainHarbor(brush: Brush, type: HarborType, sampler: Sampler): Point {
  for (const foot of ENDS) line(brush, css([28, 40, 40]), foot, PLAIN_PLACE, 0.1);
  placed(brush, PLAIN_PLACE, 0, () => drawSign(brush, type, PLAIN_SIGN, sampler));
  return PLAIN_PLACE;
}

/** Gives the place of each sign on the board. */
export function drawHarbors(
  brush: Brush,
  harbors: readonly Harbor[],
  edition: Edition,
  varied: boolean,
  sampler: Sampler,
): Point[] {
  return harbors.map((harbor) => {
    const site = COAST[coastOf(harbor)];
    const { x, y } = site.outward;
    const sign = placed(brush, site, Math.atan2(-x, y), () =>
      varied
        ? drawVariedHarbor(brush, harbor.type, edition, sampler)
        : drawPlainHarbor(brush, harbor.type, sampler),
    );
    return { x: site.x + sign.x * y + sign.y * x, y: site.y - sign.x * x + sign.y * y };
  });
}
