// Small parts that the scenes share. The canvas is 90 by 160, and `t` runs from 0 to 1 and loops.

export interface Scene {
  title: string;
  draw(t: number): string;
}

export const wave = (turns: number): number => Math.sin(2 * Math.PI * turns);

/** From 0 to 1, and always the same for one seed. */
export const scatter = (seed: number): number => Math.abs(Math.sin(seed * 127.1 + 1) * 43758.5) % 1;

export function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function sky(top: string, bottom: string, reach = 0.7): string {
  return `<linearGradient id="sky" x2="0" y2="${reach}"><stop stop-color="${top}"/>
    <stop offset="1" stop-color="${bottom}"/></linearGradient><rect width="90" height="160" fill="url(#sky)"/>`;
}

export function glow(x: number, y: number, radius: number, colour: string): string {
  const id = `glow${colour.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".7"/>
    <stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export function stars(t: number): string {
  return times(
    45,
    (
      n,
    ) => `<circle cx="${90 * scatter(n)}" cy="${95 * scatter(n + 99)}" r="${0.2 + 0.3 * scatter(n + 7)}"
      fill="#fff" opacity="${0.6 + 0.4 * wave(3 * t + scatter(n + 3))}"/>`,
  );
}

export function palm(x: number, y: number, size: number, lean: number, colour: string): string {
  const fronds = times(
    7,
    (n) => `<path d="M0 0Q3-6 0-12Q-2-6 0 0" transform="rotate(${38 * n - 114 + lean})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${size})" fill="${colour}">
    <path d="M-1 0Q0-12 .4-22h1Q1.6-12 1.2 0z"/><g transform="translate(1 -22)">${fronds}</g></g>`;
}
