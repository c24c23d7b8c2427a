import {dayLimits} from '../day/records';

export const numberRules = {
  odometer: {max: dayLimits.odometer, decimals: 0, zeroAllowed: true},
  count: {max: dayLimits.count, decimals: 0, zeroAllowed: true},
  litres: {max: dayLimits.litres, decimals: 2, zeroAllowed: false},
} as const;

export type Quantity = keyof typeof numberRules;

export type NumberRefusal = {type: 'refused'} & (
  | {cause: 'notANumber' | 'negative' | 'zero' | 'notWhole'}
  | {cause: 'tooLarge' | 'tooManyDecimals'; limit: number}
);

export function numberRefusal(
  quantity: Quantity,
  value: number | null | undefined,
): NumberRefusal | undefined {
  if (value === null || value === undefined) return undefined;
  const {max, decimals, zeroAllowed} = numberRules[quantity];
  const type = 'refused';
  if (Number.isNaN(value)) return {type, cause: 'notANumber'};
  if (value < 0) return {type, cause: 'negative'};
  if (value === 0 && !zeroAllowed) return {type, cause: 'zero'};
  if (value > max) return {type, cause: 'tooLarge', limit: max};
  return Number(value.toFixed(decimals)) === value
    ? undefined
    : tooPrecise(decimals);
}

function tooPrecise(decimals: number): NumberRefusal {
  return decimals === 0
    ? {type: 'refused', cause: 'notWhole'}
    : {type: 'refused', cause: 'tooManyDecimals', limit: decimals};
}

const TYPED_NUMBER = /^(-?(?:\d{1,3}(?:\s\d{3})+|\d*))(?:[.,](\d*))?$/;

/**
 * Reads a number with a decimal comma or point, and spaces between thousands.
 * Blank text is null. "1.200" could mean two things, so it is refused.
 */
export function readNumber(
  quantity: Quantity,
  text: string,
): {type: 'read'; value: number | null} | NumberRefusal {
  if (text.trim() === '') return {type: 'read', value: null};
  const parts = TYPED_NUMBER.exec(text.trim());
  if (!parts) return {type: 'refused', cause: 'notANumber'};
  const [, whole = '', fraction = ''] = parts;
  const {decimals} = numberRules[quantity];
  if (fraction.length > decimals) return tooPrecise(decimals);
  const value = Number(`${whole.replace(/\s/g, '')}.${fraction}`);
  return (
    numberRefusal(quantity, value) ?? {type: 'read', value: Math.abs(value)}
  );
}
