// Draws docs/sample-board.jpg and its truth. Its harbors get signs that a player can read on the Ports step.
import { writeFile } from "node:fs/promises";
import { boardToHandles, COAST, coastOf, offshore, project } from "@island/shared";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { oval, placed } from "./brush";
import { drawBoardPhoto } from "./drawBoard";

const SEED = 3;
const SIGN = { reach: 0.82, pixels: 33 };
const docsFile = (name: string): URL => new URL(`../../docs/${name}`, import.meta.url);

const { jpeg, corners, layout } = await drawBoardPhoto(SEED);
const picture = await loadImage(jpeg);
const canvas = createCanvas(picture.width, picture.height);
const brush = canvas.getContext("2d");
const toPixels = boardToHandles(corners.map(({ x, y }) => ({ x: x * canvas.width, y: y * canvas.height })));
if (!toPixels) throw new Error("The drawn handles outline no island");

brush.drawImage(picture, 0, 0);
brush.textAlign = "center";
brush.font = "19px lato-900";
for (const harbor of layout.harbors) {
  const coast = coastOf(harbor);
  const { outward } = COAST[coast];
  const lines = harbor.type === "generic3" ? ["3:1"] : ["2:1", harbor.type];
  // Upright for a player who sits on that side.
  placed(brush, project(toPixels, offshore(coast, SIGN.reach)), Math.atan2(-outward.x, outward.y), () => {
    oval(brush, "#d9d2bf", { x: 0, y: 0 }, SIGN.pixels);
    brush.fillStyle = "#2b2620";
    lines.forEach((line, row) => brush.fillText(line, 0, 15 + 19 * (row - lines.length / 2)));
  });
}

await writeFile(docsFile("sample-board.jpg"), await canvas.encode("jpeg", 88));
await writeFile(docsFile("sample-board.json"), JSON.stringify({ corners, ...layout }));
