/** A phone always can. */
export const canDraw: boolean = true;
