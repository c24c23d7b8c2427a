import {useState} from 'react';
import {
  neighboursOf,
  odometerDoubt,
  odometerRefusal,
  type Neighbours,
  type OdometerDoubt,
  type OdometerSlot,
} from '@/domain/day/odometer';
import {refuse, type Refusal} from '@/domain/day/refusal';
import {sheetOf} from '@/domain/day/sheet';
import type {RecordView} from '@/domain/records/tables';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {useView} from '@/entities/ledger/model/useRecords';
import {gpsKmBetween} from '@/entities/track/model/gps';
import {formatDuration, formatNumber} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm} from '@/shared/ui/confirm';
import {refusalText} from './refusalText';

export interface OdometerInput {
  /** Left out at Start day. */
  workdayId?: string;
  slot: OdometerSlot;
  value: number | null;
  /** Lets the reading be left blank. */
  optional?: boolean;
  /**
   * Gets a reading that passed the check, and the truck's last reading if the
   * driver reported that as wrong. A refusal that it returns shows by the keypad.
   */
  onChange: (
    km: number | null,
    disputedKm: number | null,
  ) => Promise<Refusal | void> | void;
}

export interface OdometerEntry {
  digits: string;
  setDigits: (digits: string) => void;
  isDirty: boolean;
  hint: string | undefined;
  error: string | undefined;
  submit: () => Promise<void>;
  /** Set while the refusal is about the truck's last reading. */
  reportAsWrong: (() => Promise<void>) | undefined;
}

function confirmReading(km: number, doubt: OdometerDoubt): Promise<boolean> {
  return askToConfirm({
    title: t('day.odometer.isRight', {km: formatNumber(km)}),
    message: t(`day.odometer.${doubt.cause}`, {
      legKm: formatNumber(doubt.legKm),
      gpsKm: 'gpsKm' in doubt ? formatNumber(doubt.gpsKm) : '',
      duration: 'elapsedMs' in doubt ? formatDuration(doubt.elapsedMs) : '',
    }),
    confirmLabel: t('day.odometer.confirm'),
    cancelLabel: t('day.odometer.correct'),
    tone: 'warning',
  });
}

function hintOf(
  previousKm: number | undefined,
  nextKm: number | undefined,
): string | undefined {
  if (previousKm === undefined) return undefined;
  const from = formatNumber(previousKm);
  return nextKm === undefined
    ? t('day.odometer.previous', {km: from})
    : t('day.odometer.between', {from, to: formatNumber(nextKm)});
}

const neighboursNow = (
  {workdayId = '', slot}: OdometerInput,
  view: RecordView,
): Neighbours => neighboursOf(slot, sheetOf(view, workdayId), view, Date.now());

/** The one odometer check: refuse, ask to confirm, or hand the reading on. */
export function useOdometerEntry(input: OdometerInput): OdometerEntry {
  const {workdayId, value, optional, onChange} = input;
  const [digits, setDigits] = useState(String(value ?? ''));
  const [refusal, setRefusal] = useState<Refusal | void>();
  const [previousKm, nextKm] = useView(view => {
    const {previous, next} = neighboursNow(input, view);
    return [previous?.km, next?.km];
  });

  async function check(disputedKm: number | null): Promise<Refusal | void> {
    const view = currentLedger()?.view;
    if (!view) return;
    if (digits === '')
      return optional
        ? onChange(null, null)
        : refuse({cause: 'odometerMissing'});
    const km = Number(digits);
    const neighbours = neighboursNow(input, view);
    const refused = odometerRefusal(km, neighbours, disputedKm);
    if (refused) return refused;
    const {previous, at} = neighbours;
    const gpsKm =
      workdayId && previous ? gpsKmBetween(workdayId, previous.at, at) : null;
    const doubt =
      km === value ? undefined : odometerDoubt(km, neighbours, gpsKm);
    if (!doubt || (await confirmReading(km, doubt)))
      return onChange(km, disputedKm);
  }

  const against = refusal && 'reading' in refusal ? refusal.reading : undefined;
  // Choosing another truck makes a refusal about the first one moot.
  const isMoot = against?.source === 'vehicle' && against.km !== previousKm;
  return {
    digits,
    setDigits: typed => {
      setDigits(typed);
      setRefusal(undefined);
    },
    isDirty: digits !== String(value ?? ''),
    hint: hintOf(previousKm, nextKm),
    error: refusal && !isMoot ? refusalText(refusal) : undefined,
    submit: () => check(null).then(setRefusal),
    reportAsWrong:
      against?.source === 'vehicle' && !isMoot
        ? () => check(against.km).then(setRefusal)
        : undefined,
  };
}
