import {randomUUID} from 'node:crypto';
import {insert, type Write} from '../../src/domain/changes/writes';
import type {User} from '../../src/domain/company/records';
import {PLACE_RADIUS_M} from '../../src/domain/day/places';
import type {Instant} from '../../src/domain/records/base';

export const LAST_ODOMETER = 120400;

/** Made-up customers, each with one site: name, address, latitude, longitude. */
export const sites = [
  ['Polder Fresh Foods', 'Veilingweg 12, 9000 Gent', 51.0868, 3.7456],
  ['Scheldt Tank Terminal', 'Kaai 405, 2030 Antwerpen', 51.2754, 4.3521],
  ['Dender Drinks', 'Brouwerijlaan 8, 9300 Aalst', 50.9214, 4.0552],
  ['Waasland Wholesale', 'Marktpark 31, 9100 Sint-Niklaas', 51.1502, 4.1655],
  ['Dijle Paper Mill', 'Molenkaai 3, 2800 Mechelen', 51.0489, 4.4563],
  [
    'Senne Building Supplies',
    'Quai des Briques 77, 1000 Bruxelles',
    50.8797,
    4.3641,
  ],
] as const;

const TANK_CUSTOMER = sites[1][0];

/** The trucks, trailers, customers and known places. */
export function directoryWrites(placeCreator: User, now: Instant): Write[] {
  const fresh = (): {id: string; companyId: string} => ({
    id: randomUUID(),
    companyId: placeCreator.companyId,
  });
  const fleet = [101, 102, 103, 104, 105, 106, 107].flatMap(number => [
    insert('vehicles', {
      ...fresh(),
      plate: `1-DMO-${number}`,
      lastOdometer: LAST_ODOMETER,
      lastOdometerAt: now,
      retired: false,
    }),
    insert('trailers', {
      ...fresh(),
      plate: `Q-DMO-${number + 100}`,
      retired: false,
    }),
  ]);
  const customers = sites.flatMap(([name, address, lat, lng]) => {
    const customer = {
      ...fresh(),
      name,
      tankCleaningEnabled: name === TANK_CUSTOMER,
      retired: false,
    };
    return [
      insert('customers', customer),
      insert('places', {
        ...fresh(),
        createdBy: placeCreator.id,
        customerId: customer.id,
        label: name,
        lat,
        lng,
        radiusM: PLACE_RADIUS_M,
        address,
        timezone: null,
      }),
    ];
  });
  return [...fleet, ...customers];
}
