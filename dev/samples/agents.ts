// Sample agents: one near each governorate's capital, and a few more in Baghdad.
import type { CashPoint } from '@domain/agents/agent';
import { GOVERNORATE_IDS, GOVERNORATES } from '@domain/agents/governorates';
import type { Hours } from '@domain/agents/hours';
import { appointAgent } from '@functions/admin/roles';
import type { Server } from '@functions/platform/server';
import { enrol, must, adminContextOf } from './builders';

const SHOP_HOURS: Hours = { opensMinute: 9 * 60, closesMinute: 21 * 60, closedWeekdays: [5] };
const LATE_HOURS: Hours = { opensMinute: 10 * 60, closesMinute: 60, closedWeekdays: [] };

const CASH_POINTS: CashPoint[] = [
  ...GOVERNORATE_IDS.map((governorate) => {
    const { names, lat, lng } = GOVERNORATES[governorate];
    const name = `صيرفة ${names.ar} (تجريبي)`;
    return { name, address: 'السوق الكبير، قرب البريد', governorate, lat, lng, hours: SHOP_HOURS };
  }),
  {
    name: 'مكتب المنصور (تجريبي)',
    address: 'المنصور، شارع ١٤ رمضان',
    governorate: 'baghdad',
    lat: 33.32,
    lng: 44.34,
    hours: LATE_HOURS,
  },
  {
    name: 'مكتب الأعظمية (تجريبي)',
    address: 'الأعظمية، ساحة عنتر',
    governorate: 'baghdad',
    lat: 33.37,
    lng: 44.37,
    hours: SHOP_HOURS,
  },
];

export async function seedAgents(server: Server): Promise<void> {
  await Promise.all(
    CASH_POINTS.map(async (cashPoint, index) => {
      const userId = await enrol(server, {
        displayName: cashPoint.name,
        username: `sample_shop_${index}`,
        phone: `+9647900000${100 + index}`,
        birthDate: '1980-01-01',
      });
      must(await appointAgent(adminContextOf(server), userId, cashPoint));
    }),
  );
}
