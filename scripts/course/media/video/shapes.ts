export const WIDTH = 854;
export const HEIGHT = 480;

/** SVG source. */
export type Drawing = string | Drawing[];

/** What is drawn behind and in front of the speakers. */
export type Scene = { behind: Drawing; inFront?: Drawing };

export const flatten = (drawing: Drawing): string =>
  typeof drawing === "string" ? drawing : drawing.map(flatten).join("");

export const rect = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const circle = (x: number, y: number, radius: number, fill: string) => oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A negative scale mirrors left and right. */
export const place = (x: number, y: number, scale: number, ...parts: Drawing[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})">${flatten(parts)}</g>`;

/** Moves the origin to the corner of a box, and cuts off whatever lies outside it. */
export const within = (x: number, y: number, width: number, height: number, ...parts: Drawing[]) =>
  `<svg x="${x}" y="${y}" width="${width}" height="${height}">${flatten(parts)}</svg>`;

export const times = (count: number, draw: (index: number) => Drawing): Drawing =>
  Array.from({ length: count }, (_, index) => draw(index));

export const cycle = (colours: string[], index: number) => colours[index % colours.length] ?? "none";
