/** A look for verified pins and a hollow one for the rest, as `looks[Number(verified)]`. */
export const looksOf = (id, shape, colour, isEdged = false) =>
  [true, false].map((isHollow) => ({
    id: `${id} ${isHollow}`,
    shape,
    colour,
    isHollow,
    isEdged,
  }));

export const typeLooks = (type, palette) =>
  looksOf(type.key, type.shape, palette.pins[type.colour]);
