const trial = document.createElement("canvas").getContext("webgl2");
// A browser allows few contexts at once.
trial?.getExtension("WEBGL_lose_context")?.loseContext();

/** Skia's canvas needs WebGL, and throws without it. */
export const canDraw: boolean = trial !== null;
