import {admin} from './texts/admin';
import {chat} from './texts/chat';
import {common} from './texts/common';
import {day} from './texts/day';
import {entry} from './texts/entry';
import {inCar} from './texts/inCar';
import {location} from './texts/location';
import {nav} from './texts/nav';
import {orders} from './texts/orders';
import {planning} from './texts/planning';
import {preferences} from './texts/preferences';
import {review} from './texts/review';
import {sheet} from './texts/sheet';
import {stops} from './texts/stops';
import {sync} from './texts/sync';
import {today} from './texts/today';

export const allTexts = {
  admin,
  chat,
  common,
  day,
  entry,
  inCar,
  location,
  nav,
  orders,
  planning,
  preferences,
  review,
  sheet,
  stops,
  sync,
  today,
};
