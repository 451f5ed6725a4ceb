// Sample scenes of things.
import { glow, scatter, sky, times, wave, type Scene } from './drawing';

export const tea: Scene = {
  title: 'چاي العصر',
  draw(t) {
    const steam = times(3, (n) => {
      const points = times(
        18,
        (step) => `${39 + 6 * n + 1.6 * wave(step / 14 - 3 * t + n / 3)},${65 - step} `,
      );
      return `<polyline points="${points}" stroke="#fff" stroke-width="1.3" stroke-linecap="round" fill="none" opacity="${0.5 + 0.2 * wave(2 * t + n / 3)}"/>`;
    });
    return `${sky('#0B4F6C', '#20A4A8')}${glow(45, 84, 46, '#FFE0A0')}<rect y="102" width="90" height="58" fill="#5A2E1B"/>
      <ellipse cx="45" cy="105" rx="25" ry="5.5" fill="#FFF8EC"/><ellipse cx="45" cy="104.5" rx="20" ry="3.8" fill="none" stroke="#C7362F" stroke-dasharray="3 2"/>
      <path d="M${45 - 3 * wave(4 * t)} 100L${50 + 4 * wave(4 * t)} 62" stroke="#F2D488" stroke-width="1.2" stroke-linecap="round"/>
      <path d="M32 68c0 10 5 12 5 18s-4 8-4 13q0 6 12 6t12-6c0-5-4-7-4-13s5-8 5-18z" fill="#fff" opacity=".45"/>
      <path d="M34 74c1.5 5 4.2 7 4.2 12s-4 8-4 13q0 4 10.8 4t10.8-4c0-5-4-8-4-13s2.7-7 4.2-12z" fill="#B8400F"/>
      <ellipse cx="45" cy="74" rx="11" ry="1.5" fill="#EE8A2B"/><ellipse cx="45" cy="68" rx="13" ry="1.8" fill="none" stroke="#F6CF6B" stroke-width=".9"/>
      <path d="M39.5 91q-3 5-2.5 8" stroke="#fff" stroke-linecap="round" fill="none" opacity=".5"/>${steam}`;
  },
};

export const sixty: Scene = {
  title: 'Why 60 minutes?',
  draw(t) {
    const wedges = times(
      60,
      (n) =>
        `<path transform="rotate(${6 * n})" d="M-.9-25h1.8L0 ${n % 5 ? -22 : -18}z" fill="${n <= 60 * t ? '#B3391B' : '#8A6236'}"/>`,
    );
    const bricks = times(120, (n) => {
      const row = Math.floor(n / 6);
      return `<rect x="${18 * (n % 6) - 9 * (row % 2)}" y="${8 * row}" width="17.4" height="7.4" fill="#fff" opacity="${0.08 * scatter(n)}"/>`;
    });
    return `${sky('#10307A', '#1C58B8')}${bricks}<g transform="translate(45 78)"><circle r="28" fill="#F1D49B" stroke="#E0A526" stroke-width="2"/>${wedges}
      <text y="14" font-size="8" text-anchor="middle" fill="#5A3A1A">${Math.floor(60 * t) || 60}</text>
      <path transform="rotate(${360 * t})" d="M-1.2 3L0-20 1.2 3z" fill="#10307A"/><circle r="2" fill="#B3391B"/></g>`;
  },
};

export const power: Scene = {
  title: 'إجت الوطنية!',
  draw(t) {
    const isOn = t < 0.55;
    const spin = 2880 * Math.min(t, 0.55) + (isOn ? 0 : 216 * (1 - Math.exp(-14 * (t - 0.55))));
    const blades = times(
      3,
      (n) =>
        `<path transform="rotate(${spin + 120 * n})" d="M0 0C-12-8-6-19 3-17S6-5 0 0" fill="#1E9CF0"/>`,
    );
    const cage = times(12, (n) => `<path transform="rotate(${15 * n})" d="M0-20V20"/>`);
    const eyes = times(
      2,
      (
        n,
      ) => `<ellipse cx="${38 + 14 * n}" cy="76" rx="5" ry="${Math.abs(t - 0.8) < 0.012 ? 0.4 : 6}" fill="#fff"/>
        <circle cx="${38 + 14 * n + 2 * wave(4 * t)}" cy="77" r="2" fill="#05070F"/>`,
    );
    const dark = `<rect width="90" height="160" fill="#05070F" opacity=".94"/>${eyes}
      <text x="45" y="98" font-size="8" text-anchor="middle" fill="#FFD166">وطفت</text>`;
    return `${sky('#E2571E', '#FFC857')}<rect y="106" width="90" height="54" fill="#9C4A24"/>
      <path d="M43 72h4v32h8q3 0 3 4H32q0-4 3-4h8z" fill="#FFF8EC"/>
      <g transform="translate(45 72)"><circle r="20" fill="#FFEFD0"/>${blades}<g stroke="#fff" stroke-width=".3">${cage}</g>
        <circle r="20" fill="none" stroke="#fff" stroke-width="1.4"/><circle r="3.5" fill="#085A9B"/></g>${isOn ? '' : dark}`;
  },
};

export const oud: Scene = {
  title: 'مقام حجاز',
  draw(t) {
    const strings = times(
      5,
      (n) =>
        `<path d="M${n - 2} 14Q${n - 2 + 0.7 * wave(31 * t + n / 5)}-10 ${0.7 * (n - 2)}-40"/>`,
    );
    const notes = times(7, (n) => {
      const age = (t + n / 7) % 1;
      return `<path transform="translate(${14 + 24 * scatter(n) + 3 * wave(2 * age)} ${86 - 38 * age})" opacity="${wave(age / 2)}"
        d="M0 0a1.7 1.3 0 1 1-.6-1V-7q4 1 3 4q-.6-2-2.4-2z" fill="#FFD98A"/>`;
    });
    return `${sky('#2B0B3A', '#8E2452')}${glow(45, 84, 46, '#FF9A6B')}<g transform="translate(41 88) rotate(${32 + 2 * wave(2 * t)})">
      <path d="M0-24C8-22 18-6 18 6a18 17 0 0 1-36 0C-18-6-8-22 0-24" fill="#F0C27B" stroke="#7A3B14" stroke-width="1.5"/>
      <path d="M-2.6-20l.6-20h-1v-8h6v8H2l.6 20z" fill="#3D1C0B"/>
      <g fill="#5A2A0E" stroke="#B9772E" stroke-dasharray=".8 .5"><circle cy="-5" r="5.5"/><circle cx="-9" cy="5" r="2.6"/><circle cx="9" cy="5" r="2.6"/></g>
      <rect x="-6" y="13" width="12" height="2.4" rx="1" fill="#3D1C0B"/><g stroke="#FFF6E0" stroke-width=".22" fill="none">${strings}</g></g>${notes}`;
  },
};

export const stars: Scene = {
  title: 'Eight points',
  draw(t) {
    const rings = ['#0E7C86', '#F4E9CD', '#12356B', '#E9B23C', '#C8452F', '#F4E9CD'].map(
      (colour, n) => {
        const half = 22 * 0.74 ** n * (1 + 0.04 * wave(2 * t - n / 8));
        const turn = (n % 2 ? -90 : 90) * t + 22.5 * n;
        return times(
          2,
          (square) =>
            `<rect x="${-half}" y="${-half}" width="${2 * half}" height="${2 * half}" fill="${colour}" transform="rotate(${turn + 45 * square})"/>`,
        );
      },
    );
    const lattice = times(
      60,
      (n) =>
        `<path transform="translate(${18 * (n % 6)} ${18 * Math.floor(n / 6)})" d="M-6.4-6.4H6.4V6.4H-6.4zM0-9L9 0 0 9-9 0z"/>`,
    );
    return `${sky('#061A33', '#0A3550')}<g fill="none" stroke="#3FB8C4" stroke-width=".25" opacity=".3">${lattice}</g>
      ${glow(45, 79, 46, '#3FB8C4')}<g transform="translate(45 79)">${rings.join('')}</g>`;
  },
};

export const lanterns: Scene = {
  title: 'سوق الصفافير',
  draw(t) {
    const hanging = ['#FF7A59', '#FFD166', '#5EEAD4'].map((colour, n) => {
      const drop = n === 1 ? 34 : 20;
      return `<g transform="translate(${22 + 23 * n} 48) rotate(${5 * wave(2 * t + n / 4)})"><path d="M0 0V${drop}" stroke="#C9873A" stroke-width=".5"/>
        <g transform="translate(0 ${drop})">${glow(0, 8, 22 + wave(7 * t + n / 3), colour)}
        <path d="M-7 1h14l-2 15H-5z" fill="${colour}"/><ellipse cy="10" rx="1.4" ry="${3 + 0.5 * wave(9 * t)}" fill="#fff"/>
        <path d="M-8 1.5Q-6-4 0-8Q6-4 8 1.5zM-6 15.5H6l1.5 3h-15z" fill="#B06A24"/>
        <path d="M-7 1l2 15M-2.8 1l.6 15M2.8 1l-.6 15M7 1L5 16" stroke="#7A4414" stroke-width=".6"/></g></g>`;
    });
    return `${sky('#150B2E', '#43204F')}<path d="M0 48H90" stroke="#7A4414" stroke-width="1.2"/>${hanging.join('')}`;
  },
};
