export function drawing(
  width: number,
  height: number,
  ground: string,
  parts: string[],
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    ${box(0, 0, width, height, `fill="${ground}"`)}${parts.join('')}</svg>`;
}

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  look: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${look}/>`;
}

export function label(
  x: number,
  y: number,
  words: string,
  size: number,
  color: string,
): string {
  return `<text x="${x}" y="${y}" font-family="DejaVu Sans" font-size="${size}" letter-spacing="${size / 7}" text-anchor="middle" fill="${color}">${words}</text>`;
}

export function tree(x: number, y: number, fill: string, edge: string): string {
  return `<circle cx="${x}" cy="${y}" r="${15 + ((x + y) % 7)}" fill="${fill}" stroke="${edge}" stroke-width="2"/>`;
}

export function repeated(count: number, draw: (n: number) => string): string {
  return Array.from({ length: count }, (_, n) => draw(n)).join('');
}
