// Sample scenes of places.
import { glow, palm, scatter, sky, stars, times, wave, type Scene } from './drawing';

export const marshes: Scene = {
  title: 'الأهوار',
  draw(t) {
    const ripples = times(12, (n) => {
      const width = 30 - 1.8 * n + 5 * wave(2 * t + scatter(n));
      return `<rect x="${45 - width / 2}" y="${84 + 3 * n}" width="${width}" height=".8" rx=".4" fill="#FFD98A" opacity=".6"/>`;
    });
    const reeds = times(30, (n) => {
      const x = 20 * scatter(n) + (n % 2) * 70;
      const bend = 5 * scatter(n + 5) - 2 + 2 * wave(t + scatter(n) / 3);
      return `<path d="M${x} 160q0-50 ${bend} ${-62 - 26 * scatter(n + 50)}" stroke="#24123A" stroke-width=".7" fill="none"/>`;
    });
    const birds = times(4, (n) => {
      const flap = 1.5 * wave(8 * t + n / 3);
      return `<path d="M${((t + n / 14) % 1) * 110 - 12} ${52 + 8 * scatter(n)}q1.5 ${flap} 3 1q1.5 ${flap - 1} 3-1" stroke="#3A1B4A" stroke-width=".5" fill="none"/>`;
    });
    return `${sky('#4A2480', '#FF9E57', 0.5)}${glow(45, 76, 42, '#FFE3A3')}<circle cx="45" cy="76" r="13" fill="#FFF0C2"/>
      <rect y="82" width="90" height="78" fill="#8C3F6B"/>${ripples}${birds}
      <g transform="translate(${45 + 3 * wave(t)} 95) rotate(${1.5 * wave(2 * t)})" fill="#24123A">
        <path d="M-22-7Q-14 0 0-.5Q14 0 24-10Q18 4 0 3.5Q-16 4-22-7M-10 0l1.5-12h3L-4 0"/><circle cx="-7" cy="-14" r="1.9"/>
        <path d="M-2-20L-14 8" stroke="#24123A" stroke-width=".6" transform="rotate(${7 * wave(2 * t)} -6 -10)"/></g>${reeds}`;
  },
};

export const snow: Scene = {
  title: 'بەفری کۆڕەک',
  draw(t) {
    const pines = times(
      9,
      (n) =>
        `<path transform="translate(${11 * n} ${108 + 6 * scatter(n)})" d="M0-15l4 7H2l4 8H-6l4-8h-2z" fill="#17394F"/>`,
    );
    const flakes = times(
      80,
      (
        n,
      ) => `<circle cx="${90 * scatter(n) + 2 * wave(2 * t + scatter(n + 1))}" cy="${((t + scatter(n + 200)) % 1) * 164 - 2}"
        r="${0.3 + 0.6 * scatter(n + 9)}" fill="#fff"/>`,
    );
    return `${sky('#1F5C9E', '#CFE9FB', 0.6)}<path d="M0 88l16-20 10 10 20-26 22 28 8-9 14 16v73H0z" fill="#6486AD"/>
      <path d="M46 52l12 15-6-2-4 6-5-6-8 2zM16 68l6 6-5-1-6 2zM76 71l6 7-6-2-4 0z" fill="#fff"/>
      <path d="M0 98q25-16 48-4t42-4v70H0z" fill="#3F6489"/><path d="M0 106q40-8 90 0v54H0z" fill="#EAF5FD"/>${pines}${flakes}`;
  },
};

export const malwiya: Scene = {
  title: 'ملوية سامراء',
  draw(t) {
    const tiers = times(6, (n) => {
      const [half, foot] = [3 + 3.2 * n, 66 + 8 * n];
      return `<path d="M${45 - half} ${foot}v-7l${2 * half}-4v11z" fill="#E8B76B"/>
        <path d="M${45 - half} ${foot - 7}l${2 * half}-4" stroke="#9C6530" stroke-width=".9"/>
        <circle cx="${45 - half + 2 * half * t}" cy="${foot - 8 - 4 * t}" r=".7" fill="#FFF6D6" opacity="${wave(t / 2)}"/>`;
    });
    return `${sky('#0B1240', '#5A3D8F')}${stars(t)}${glow(45, 92, 44, '#FFB35C')}
      <path d="M70 52a6 6 0 1 0 5 9a5 5 0 0 1-5-9" fill="#FFF1C9"/>${tiers}
      <rect y="105" width="90" height="55" fill="#2A1B45"/>${palm(14, 106, 1, 5 * wave(t), '#1A1033')}${palm(75, 106, 0.8, 5 * wave(t + 0.3), '#1A1033')}`;
  },
};

export const citadel: Scene = {
  title: 'قەڵای هەولێر',
  draw(t) {
    const fireworks = ['#FFD166', '#FF6B8B', '#7CF2C6', '#8FC7FF'].map((colour, n) => {
      const age = (2 * t + n / 4 + 0.2) % 1;
      const sparks = times(
        16,
        (ray) => `<path d="M0 ${13 * Math.sqrt(age)}v-3" transform="rotate(${22.5 * ray})"/>`,
      );
      return `<g transform="translate(${20 + 17 * n} ${58 + 9 * (n % 2)})" stroke="${colour}" stroke-width=".8" stroke-linecap="round" opacity="${1 - age}">${sparks}</g>`;
    });
    const houses = times(
      9,
      (
        n,
      ) => `<rect x="${13.5 + 7 * n}" y="${82 - 3 * scatter(n)}" width="7.1" height="16" fill="${n % 2 ? '#E3A75F' : '#D0924C'}"/>
        <path d="M${16 + 7 * n} 89v-3a1 1 0 0 1 2 0v3z" fill="#FFF0B8"/>`,
    );
    return `${sky('#120A35', '#8A2F62')}${stars(t)}${fireworks.join('')}${houses}
      <rect x="38" y="75" width="14" height="22" fill="#F0BC78"/><path d="M41 97V86q4-8 8 0v11z" fill="#4A2340"/>
      <path d="M-8 116l20-21h66l20 21v44H-8z" fill="#5E3247"/>`;
  },
};

export const football: Scene = {
  title: 'يلا يا أسود!',
  draw(t) {
    const lift = Math.abs(wave(3 * t + 0.2));
    const crowd = times(
      100,
      (
        n,
      ) => `<circle cx="${(n % 25) * 3.7 + 1}" cy="${76 + 4 * Math.floor(n / 25) + wave(4 * t - (n % 25) / 12)}" r="1.3"
        fill="${['#fff', '#E63946', '#2BB673'][Math.floor(3 * scatter(n))]}" opacity=".6"/>`,
    );
    const patches = times(
      5,
      (n) =>
        `<path transform="rotate(${72 * n})" d="M0-4V-7.5l-3-2q3-.9 6 0l-3 2" stroke="#18222E" stroke-width=".4"/>`,
    );
    return `${sky('#04162B', '#0D4A63')}${glow(8, 50, 30, '#D9F4FF')}${glow(82, 50, 30, '#D9F4FF')}${crowd}
      ${times(7, (n) => `<rect y="${92 + 10 * n}" width="90" height="11" fill="${n % 2 ? '#1E8A4C' : '#27A05A'}"/>`)}
      <ellipse cx="45" cy="104" rx="30" ry="7" fill="none" stroke="#fff" stroke-width=".6"/>
      <ellipse cx="45" cy="104" rx="${9 - 4 * lift}" ry="1.8" opacity=".3"/>
      <g transform="translate(45 ${94 - 32 * lift}) rotate(${720 * t})" fill="#18222E"><circle r="10" fill="#fff"/>
        <path d="M0-4l3.8 2.8-1.4 4.4h-4.8l-1.4-4.4z"/>${patches}</g>`;
  },
};

export const masgouf: Scene = {
  title: 'مسگوف عالحطب',
  draw(t) {
    const flames = ['#E8451E', '#FF8A1F', '#FFD84D'].map((colour, layer) =>
      times(5 - layer, (n) => {
        const height = 23 - 6 * layer + 4 * wave(6 * t + scatter(n + 9 * layer));
        const tip = 2 * wave(5 * t + scatter(n));
        return `<path transform="translate(${33 + 3 * layer + 6 * n} 104)" d="M0 0C-9-3-3-10 ${tip} ${-height}C3-10 9-3 0 0" fill="${colour}"/>`;
      }),
    );
    const embers = times(18, (n) => {
      const age = (2 * t + scatter(n)) % 1;
      return `<circle cx="${28 + 34 * scatter(n + 40) + 2 * wave(age)}" cy="${95 - 50 * age}" r=".5" fill="#FFC45C" opacity="${1 - age}"/>`;
    });
    return `${sky('#0D1B2E', '#4D2320')}${glow(45, 92, 50, '#FF7A29')}<rect y="104" width="90" height="56" fill="#22130F"/>
      <path d="M32 106V56M54 106V56" stroke="#7A4A25" stroke-width="1.2"/>
      <path d="M18 68q20-20 44-2l11-8q-3 10 0 20l-11-8q-24 18-44-2" fill="#E39A3B"/><circle cx="25" cy="66.5" r="1.2" fill="#3B1E0C"/>
      ${times(5, (n) => `<path d="M${32 + 5 * n} 63q3 5 0 10" stroke="#8F4A17" stroke-linecap="round" fill="none"/>`)}
      ${flames.join('')}<path d="M27 108l36-5M27 103l36 5" stroke="#54301A" stroke-width="3.5" stroke-linecap="round"/>${embers}`;
  },
};
