import type { Presented, SimulatedBarrier } from '../hub';

const PAINTS = ['#c9d1e0', '#3f74c4', '#b8433c', '#d9a63a', '#4c8a68'];
/** Width and height of a vehicle's front, in the picture. */
const FRONTS: Partial<Record<string, [number, number]>> = {
  truck: [290, 360],
  bus: [290, 350],
  van: [260, 260],
};
const CAR: [number, number] = [270, 190];
const MIDDLE = 480;
const GROUND = 440;

function vehicle({ value, vehicleClass, method }: Presented): string {
  const [width, height] = FRONTS[vehicleClass ?? ''] ?? CAR;
  const plate = method === 'anpr' ? (value ?? '').replace(/[<>&]/g, '') : '';
  const paint =
    PAINTS[Buffer.from(plate).reduce((sum, c) => sum + c, 0) % PAINTS.length];
  const bumper = height - 62;
  const screen = Math.min(height * 0.34, 112);
  const grille = bumper - screen - 64;
  const pair = (shape: string): string =>
    `${shape}<g transform="translate(${width}) scale(-1 1)">${shape}</g>`;
  return `<g transform="translate(${MIDDLE - width / 2} ${GROUND - height})">
    <ellipse cx="${width / 2}" cy="${height}" rx="${width * 0.62}" ry="14" fill="#000" opacity=".45"/>
    ${pair(`<rect x="14" y="${height - 50}" width="48" height="54" rx="10" fill="#0c0f18"/>
      <rect x="-24" y="${screen - 26}" width="18" height="40" rx="6" fill="#141926"/>`)}
    <rect width="${width}" height="${height - 20}" rx="${height > 200 ? 24 : 46}" fill="${paint}"/>
    <rect x="22" y="20" width="${width - 44}" height="${screen}" rx="16" fill="#16203a"/>
    <path d="M70 20h46l-52 ${screen}h-30z" fill="#fff" opacity=".08"/>
    ${grille > 20 ? `<rect x="66" y="${screen + 48}" width="${width - 132}" height="${grille}" rx="8" fill="url(#slats)"/>` : ''}
    ${pair(`<circle cx="38" cy="${bumper - 22}" r="44" fill="url(#beam)"/>
      <rect x="16" y="${bumper - 33}" width="44" height="22" rx="9" fill="#fffbe0"/>`)}
    <rect x="-4" y="${bumper}" width="${width + 8}" height="44" rx="12" fill="#232a3d"/>
    <rect x="${width / 2 - 88}" y="${bumper + 5}" width="176" height="34" rx="4" fill="#fff"/>
    <rect x="${width / 2 - 88}" y="${bumper + 5}" width="12" height="34" rx="3" fill="#2450b4"/>
    <text x="${width / 2 + 6}" y="${bumper + 30}" text-anchor="middle" font-family="sans-serif" font-weight="700" font-size="22">${plate}</text>
  </g>`;
}

function scene(waiting: Presented | null, open: boolean): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <defs>
      <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#27345a"/><stop offset="1" stop-color="#68769c"/></linearGradient>
      <radialGradient id="beam"><stop stop-color="#fff6c4" stop-opacity=".8"/><stop offset="1" stop-color="#fff6c4" stop-opacity="0"/></radialGradient>
      <pattern id="slats" width="8" height="14" patternUnits="userSpaceOnUse"><rect width="8" height="14" fill="#1b2133"/><rect width="8" height="5" fill="#4a546e"/></pattern>
    </defs>
    <rect width="960" height="190" fill="url(#sky)"/>
    <path d="M0 190v-74h150v30h110v44zM690 190v-52l70-26v26l70-26v26h130v52z" fill="#1f2944"/>
    <rect y="190" width="960" height="350" fill="#2c3d43"/>
    <path d="M430 190h100l390 350H40z" fill="#394158"/>
    <path d="M438 190L96 540M522 190l342 350" stroke="#aeb6cc" stroke-width="4" opacity=".6"/>
    ${waiting ? vehicle(waiting) : ''}
    <g transform="rotate(${open ? 78 : 0} 846 478)">
      <rect x="130" y="468" width="716" height="20" rx="10" fill="#f4f6fb"/>
      <path d="M150 478h680" stroke="#e23b3b" stroke-width="20" stroke-dasharray="62"/>
    </g>
    <rect x="818" y="440" width="62" height="110" rx="8" fill="#f0a020"/>
    <circle cx="846" cy="478" r="13" fill="#232a3d"/>
  </svg>`;
}

/** Draws the lane of a simulated barrier, with the vehicle that was last read until it has passed. */
export class DrawnCamera {
  private barrier: SimulatedBarrier | undefined;
  private waiting: Presented | null = null;

  watch(barrier: SimulatedBarrier): void {
    this.barrier = barrier;
    barrier.wiring.inputs.closed?.watch(closed => {
      if (closed) this.waiting = null;
    });
  }

  see(read: Presented): void {
    this.waiting = read;
  }

  readonly still = async (): Promise<Buffer> => {
    const svg = scene(this.waiting, this.barrier?.position === 'open');
    const { default: sharp } = await import('sharp');
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
  };
}
