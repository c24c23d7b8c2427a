import {randomUUID} from 'node:crypto';
import type {Order, User} from '../../src/domain/company/records';
import type {Place} from '../../src/domain/day/records';
import type {LocalDate} from '../../src/domain/records/base';
import {sites} from './directory';

const NOTES = [
  'Report at the gate before docking.',
  null,
  'Tail lift needed. Exchange empty pallets.',
  null,
];

/** Four orders at known places. Each `round` starts at another customer. */
export function ordersFor(
  driver: User,
  date: LocalDate,
  places: readonly Place[],
  round: number,
): Order[] {
  return NOTES.flatMap((notes, index) => {
    const name = sites[(round + index) % sites.length]?.[0];
    const place = places.find(({label, address}) => label === name && address);
    if (!place?.address) return [];
    return {
      id: randomUUID(),
      companyId: driver.companyId,
      driverId: driver.id,
      date,
      sequence: index + 1,
      customerId: place.customerId,
      address: place.address,
      lat: place.lat,
      lng: place.lng,
      reference: `T${date.slice(5).replace('-', '')}-${round + 1}0${index + 1}`,
      type: index === 0 ? 'pickup' : 'delivery',
      notes,
      status: 'planned',
    };
  });
}
