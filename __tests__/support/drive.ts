import {computeDestinationPoint} from 'geolib';
import type {Fix} from '@/domain/track/records';

/** A point on a straight road that runs north from a yard in Ghent. */
export function roadAt(metres: number) {
  const point = computeDestinationPoint({lat: 51.05, lng: 3.72}, metres, 0);
  return {lat: point.latitude, lng: point.longitude};
}

/** A made-up drive along that road, with a fix every five seconds. */
export class Drive {
  fixes: Fix[] = [];

  constructor(
    public at: number,
    public metres = 0,
  ) {}

  fix({offM = 0, accuracyM = 5} = {}) {
    this.fixes.push({at: this.at, ...roadAt(this.metres + offM), accuracyM});
    return this;
  }

  /** Time and road that pass without a fix. */
  unseen(seconds: number, metres = 0) {
    this.at += seconds * 1000;
    this.metres += metres;
    return this;
  }

  drive(metres: number, {kmh = 72, accuracyM = 5, everyS = 5} = {}) {
    const steps = Math.round(Math.abs(metres) / ((kmh / 3.6) * everyS));
    for (let i = 0; i < steps; i++)
      this.unseen(everyS, metres / steps).fix({accuracyM});
    return this;
  }

  stand(seconds: number, {hopM = 0, accuracyM = 5} = {}) {
    for (let i = 0; i < seconds / 5; i++)
      this.unseen(5).fix({offM: (i % 2) * hopM, accuracyM});
    return this;
  }

  stray(offM: number) {
    return this.unseen(5).fix({offM});
  }
}
