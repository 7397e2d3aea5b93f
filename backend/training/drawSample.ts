// Draws docs/sample-board.jpg and its truth.
import { writeFile } from "node:fs/promises";
import { drawBoardPhoto } from "./drawBoard";

const SEED = 3;
const docsFile = (name: string): URL => new URL(`../../docs/${name}`, import.meta.url);

const { jpeg, corners, layout } = await drawBoardPhoto(SEED);
await writeFile(docsFile("sample-board.jpg"), jpeg);
await writeFile(docsFile("sample-board.json"), JSON.stringify({ corners, ...layout }));
