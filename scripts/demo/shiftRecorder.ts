import {randomUUID} from 'node:crypto';
import {applyWrites, update, type Write} from '../../src/domain/changes/writes';
import type {User} from '../../src/domain/company/records';
import {MINUTE} from '../../src/domain/day/dates';
import {liveStatusOf} from '../../src/domain/day/liveStatus';
import type {Sheet} from '../../src/domain/day/records';
import {sheetOf} from '../../src/domain/day/sheet';
import type {DayCommand} from '../../src/domain/day/sheetCommand';
import type {Instant} from '../../src/domain/records/base';
import {Shelves} from '../../src/domain/records/shelves';

/** Runs the app's own commands on a clock of its own, and collects what they write. */
export class ShiftRecorder {
  readonly view = new Shelves();
  readonly writes: Write[] = [];
  private workdayId = '';

  constructor(
    private readonly driver: User,
    private now: Instant,
    directory: readonly Write[],
  ) {
    applyWrites(this.view, directory);
  }

  get sheet(): Sheet {
    const sheet = sheetOf(this.view, this.workdayId);
    if (!sheet) throw new Error('The shift has not started.');
    return sheet;
  }

  write(writes: readonly Write[]): void {
    applyWrites(this.view, writes);
    this.writes.push(...writes);
  }

  after(minutes: number, command: DayCommand): void {
    this.now += minutes * MINUTE;
    const {view, now, driver} = this;
    const result = command({
      view,
      now,
      newId: randomUUID,
      userId: driver.id,
      companyId: driver.companyId,
    });
    if (result.type !== 'accepted' || !result.change?.workdayId)
      throw new Error(`A demo shift went wrong: ${JSON.stringify(result)}`);
    this.workdayId = result.change.workdayId;
    this.write(result.change.writes);
    this.write(
      update('workdays', this.sheet.workday, {
        live: liveStatusOf(this.sheet, view),
        updatedAt: now,
      }),
    );
  }
}
